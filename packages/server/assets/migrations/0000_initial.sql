CREATE TABLE "applied_edits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_edits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "companies_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"id" uuid NOT NULL,
	"epoch" uuid NOT NULL,
	"signing_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"company_id" uuid,
	"role" text NOT NULL,
	CONSTRAINT "memberships_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"property_id" uuid,
	"asset_id" uuid,
	"partner_id" uuid,
	"change" bigint NOT NULL,
	"record" jsonb,
	"stamps" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"scans" integer NOT NULL,
	CONSTRAINT "usage_counters_user_id_period_pk" PRIMARY KEY("user_id","period")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"time_zone" text NOT NULL,
	"granted_plan" text DEFAULT 'free' NOT NULL,
	"store_plan" text,
	"store_plan_expires_at" timestamp with time zone,
	"trial_started_at" timestamp with time zone,
	"company_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"last_change" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "apple_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_reference_pk" PRIMARY KEY("store","reference")
);
--> statement-breakpoint
CREATE TABLE "catalog_fits" (
	"brand_key" text NOT NULL,
	"model_stem" text NOT NULL,
	"model_key" text NOT NULL,
	"slot" text NOT NULL,
	"part_number" text NOT NULL,
	"listed_model" text NOT NULL,
	"maker" text NOT NULL,
	"size" text NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "catalog_fits_key" PRIMARY KEY("brand_key","model_stem","model_key","slot","part_number")
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"released" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"details" jsonb,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recall_feed" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"copied_through" date,
	"published_from" date NOT NULL,
	"revision" text NOT NULL,
	"succeeded_at" timestamp with time zone,
	"failure" text
);
--> statement-breakpoint
CREATE TABLE "recall_notices" (
	"number" text PRIMARY KEY NOT NULL,
	"notice" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"kind" text NOT NULL,
	"used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_pages" (
	"file_key" text NOT NULL,
	"page" integer NOT NULL,
	"text" text NOT NULL,
	"scanned" boolean NOT NULL,
	"runs" jsonb NOT NULL,
	"words" "tsvector" GENERATED ALWAYS AS (to_tsvector('english', regexp_replace("text", '[[:punct:]]+', ' ', 'g'))) STORED,
	CONSTRAINT "file_pages_file_key_page_pk" PRIMARY KEY("file_key","page")
);
--> statement-breakpoint
CREATE TABLE "indexed_files" (
	"file_key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"property_ids" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_ownerId_email_unique" UNIQUE("owner_id","email")
);
--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_pages" ADD CONSTRAINT "file_pages_file_key_stored_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."stored_files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_files" ADD CONSTRAINT "indexed_files_file_key_stored_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."stored_files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_property_id_index" ON "memberships" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "records_owner_id_change_index" ON "records" USING btree ("owner_id","change");--> statement-breakpoint
CREATE INDEX "records_property_id_change_index" ON "records" USING btree ("property_id","change");--> statement-breakpoint
CREATE INDEX "records_owner_id_type_id_index" ON "records" USING btree ("owner_id","type","id");--> statement-breakpoint
CREATE INDEX "records_asset_id_index" ON "records" USING btree ("asset_id") WHERE asset_id is not null;--> statement-breakpoint
CREATE INDEX "records_property_id_partner_id_index" ON "records" USING btree ("property_id","partner_id") WHERE partner_id is not null;--> statement-breakpoint
CREATE INDEX "records_ai_assets" ON "records" USING btree ("owner_id") WHERE record->>'aiAsset' = 'true';--> statement-breakpoint
CREATE INDEX "records_file_keys" ON "records" USING btree ((record->>'fileKey')) WHERE type = 'document';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_requests_email_index" ON "sign_in_requests" USING btree ("email");--> statement-breakpoint
CREATE INDEX "stored_files_key_index" ON "stored_files" USING btree ("key") WHERE released;--> statement-breakpoint
CREATE INDEX "uploads_file_key_index" ON "uploads" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "scans_document_id_index" ON "scans" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "file_pages_words_index" ON "file_pages" USING gin ("words");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");