CREATE TABLE "caption_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"video_version_id" uuid NOT NULL,
	"file_version_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "captioned_version_id" uuid;--> statement-breakpoint
ALTER TABLE "caption_links" ADD CONSTRAINT "caption_links_video_version_id_versions_id_fk" FOREIGN KEY ("video_version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caption_links" ADD CONSTRAINT "caption_links_file_version_id_versions_id_fk" FOREIGN KEY ("file_version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "caption_links_video_version_id_file_version_id_index" ON "caption_links" USING btree ("video_version_id","file_version_id");--> statement-breakpoint
CREATE INDEX "caption_links_file_version_id_index" ON "caption_links" USING btree ("file_version_id");--> statement-breakpoint
CREATE INDEX "assets_caption_files_index" ON "assets" USING btree ("folder_id") WHERE right(name_key, 4) in ('.srt', '.vtt');--> statement-breakpoint
-- Parses the stored caption files. One that an earlier migration has queued needs no second build.
WITH builds AS (
  INSERT INTO media_builds (media_id, generation, workspace_id, started_at)
  SELECT DISTINCT ON (media.id) media.id, left(md5(gen_random_uuid()::text), 10), projects.workspace_id, now()
  FROM media
  JOIN versions ON versions.media_id = media.id
  JOIN assets ON assets.id = versions.asset_id
  JOIN projects ON projects.id = assets.project_id
  WHERE lower(media.file_extension) IN ('.srt', '.vtt')
  ON CONFLICT DO NOTHING
  RETURNING media_id
), marked AS (
  UPDATE media SET kind = 'file', processing = true, preview_error = NULL, is_outdated = false
  WHERE id IN (SELECT media_id FROM builds)
)
SELECT graphile_worker.add_job(
  'inspect_media', json_build_object('mediaId', media_id),
  max_attempts => 6, job_key => media_id || ':inspect_media', priority => 4
) FROM builds;--> statement-breakpoint
SELECT graphile_worker.add_job('link_stored_captions', json_build_object('projectId', project_id))
FROM assets WHERE right(name_key, 4) IN ('.srt', '.vtt') AND NOT deleted
GROUP BY project_id;
