CREATE TABLE "media_builds" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"generation" text NOT NULL,
	"workspace_id" uuid NOT NULL,
	"state" text DEFAULT 'inspecting' NOT NULL,
	"draft" jsonb,
	"plan" jsonb,
	"stored_parts" integer[] DEFAULT '{}' NOT NULL,
	"has_viewer" boolean DEFAULT false NOT NULL,
	"progress_published_at" timestamp (3) with time zone,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "retired_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "media_builds" ADD CONSTRAINT "media_builds_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" DROP COLUMN "packet_span_ms";--> statement-breakpoint
-- Builds again the media that version 1.0 had not finished, or had given up on through its own fault.
INSERT INTO "media_builds" ("media_id", "generation", "workspace_id", "started_at")
SELECT DISTINCT ON (media.id) media.id, left(md5(gen_random_uuid()::text), 10), projects.workspace_id, now()
FROM media
JOIN versions ON versions.media_id = media.id
JOIN assets ON assets.id = versions.asset_id
JOIN projects ON projects.id = assets.project_id
WHERE media.processing
  OR media.preview_error = 'The server couldn''t make a preview of this file.'
  OR media.id::text || ':probe_media' IN (SELECT key FROM graphile_worker.jobs)
  OR (
    least(media.width, media.height) > 361
    AND media.previews @> '{"renditions": [{"label": "360p"}]}'
    AND NOT media.previews @> '{"renditions": [{"label": "720p"}]}'
  );--> statement-breakpoint
UPDATE media SET processing = true, preview_error = NULL WHERE id IN (SELECT media_id FROM media_builds);--> statement-breakpoint
SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
WHERE task_identifier IN ('inspect_media', 'probe_media') OR starts_with(task_identifier, 'encode_');--> statement-breakpoint
SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'fail_stalled_media'));--> statement-breakpoint
SELECT graphile_worker.add_job(
  'inspect_media', json_build_object('mediaId', media_id),
  max_attempts => 6, job_key => media_id || ':inspect_media', priority => 4
) FROM media_builds;
