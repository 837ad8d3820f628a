ALTER TABLE "decisions" ADD COLUMN "former_author_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "version_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "version_number" integer;