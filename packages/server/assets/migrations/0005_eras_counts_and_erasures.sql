CREATE TABLE "erased_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"is_purged" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "era" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "past_eras" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "record_count" = (SELECT count(*) FROM "records" WHERE owner_id = "users"."id" AND record IS NOT NULL);
