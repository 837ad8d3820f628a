CREATE TABLE "bulk_renames" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"version_names" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "search_key" text;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "checksum" text;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "uploaded_name" text;--> statement-breakpoint
ALTER TABLE "bulk_renames" ADD CONSTRAINT "bulk_renames_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bulk_renames_project_id_created_at_index" ON "bulk_renames" USING btree ("project_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_search_index" ON "comments" USING gin (search_key gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "media_uploaded_name_index" ON "media" USING btree ("uploaded_name");--> statement-breakpoint
UPDATE media SET uploaded_name = (
	SELECT coalesce(versions.name, assets.name) FROM versions JOIN assets ON assets.id = versions.asset_id
	WHERE versions.media_id = media.id ORDER BY versions.created_at LIMIT 1
);--> statement-breakpoint
-- An upload's row outlives it by a week. Older media gets its checksum when one is first needed.
UPDATE media SET uploaded_name = uploads.name, checksum = (
	SELECT encode(sha256(convert_to(string_agg(digest, '' ORDER BY chunk_index), 'UTF8')), 'hex')
	FROM upload_chunks WHERE upload_id = uploads.id
) FROM uploads WHERE uploads.media_id = media.id;--> statement-breakpoint
SELECT graphile_worker.add_job('index_comments', '{}'::json) WHERE EXISTS (SELECT FROM comments);
