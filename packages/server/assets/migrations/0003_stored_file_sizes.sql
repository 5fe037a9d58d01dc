ALTER TABLE "stored_files" ADD COLUMN "size" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "stored_files_owner_id_index" ON "stored_files" USING btree ("owner_id");--> statement-breakpoint
UPDATE "stored_files" SET "size" = known.size FROM (
	SELECT record->>'fileKey' AS key, (record->>'size')::bigint AS size FROM "records" WHERE type = 'document'
	UNION SELECT file_key, (details->>'size')::bigint FROM "uploads"
) AS known WHERE known.key = "stored_files"."key" AND known.size IS NOT NULL;
