CREATE TABLE "apple_tokens" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"refresh_token" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "apple_tokens" ADD CONSTRAINT "apple_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;