ALTER TABLE "scans" ADD COLUMN "part_of" uuid;--> statement-breakpoint
CREATE INDEX "scans_part_of_index" ON "scans" USING btree ("part_of");