-- Every file is read again at the next start.
DELETE FROM "indexed_files";--> statement-breakpoint
DELETE FROM "file_pages";--> statement-breakpoint
ALTER TABLE "file_pages" ALTER COLUMN "words" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "file_pages" ALTER COLUMN "words" DROP EXPRESSION;