ALTER TABLE "media" ADD COLUMN "poster_frame" integer;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "is_outdated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "media_created_at_index" ON "media" USING btree ("created_at") WHERE "media"."is_outdated";--> statement-breakpoint
-- Version 1.0 encoded all sound with a distorting coder, and stored too little to tell its other faults.
UPDATE media SET is_outdated = true
WHERE id NOT IN (SELECT media_id FROM media_builds) AND (
  kind IN ('video', 'audio')
  OR preview_error IS NOT NULL
  OR previews @> '{"hdr": true}'
  OR previews @> '{"codec": "exr"}'
  OR mime IN ('image/vnd.adobe.photoshop', 'image/jxl', 'image/x-icon')
  OR lower(file_extension) IN ('.exr', '.tga')
);--> statement-breakpoint
SELECT graphile_worker.add_job('reinspect_attachment', json_build_object('key', attachments.key))
FROM comments, jsonb_array_elements(comments.attachments) AS entry
JOIN attachments ON attachments.key::text = entry ->> 'key'
WHERE attachments.preview_files IS NULL AND (
  attachments.mime IN ('image/vnd.adobe.photoshop', 'image/jxl', 'image/x-icon')
  OR entry ->> 'name' ~* '\.(exr|tga)$'
);--> statement-breakpoint
-- The rebuild removes the top 32 lines of IMX, so its pins and drawings move up with the picture.
CREATE FUNCTION pg_temp.crop_blanking(y float, height int) RETURNS float LANGUAGE sql
  AS 'SELECT least(1, greatest(0, (y * height - 32) / (height - 32)))';--> statement-breakpoint
UPDATE comments SET
  anchor = anchor || jsonb_strip_nulls(jsonb_build_object(
    'y', pg_temp.crop_blanking((anchor ->> 'y')::float, media.height),
    'h', CASE WHEN anchor ? 'h' THEN
      pg_temp.crop_blanking((anchor ->> 'y')::float + (anchor ->> 'h')::float, media.height)
        - pg_temp.crop_blanking((anchor ->> 'y')::float, media.height) END
  )),
  annotation = annotation || jsonb_build_object('strokes', (
    SELECT jsonb_agg(stroke || jsonb_build_object('points', (
      SELECT jsonb_agg(
        jsonb_build_array(point -> 0, pg_temp.crop_blanking((point ->> 1)::float, media.height))
        ORDER BY point_number)
      FROM jsonb_array_elements(stroke -> 'points') WITH ORDINALITY AS points (point, point_number)
    )) ORDER BY stroke_number)
    FROM jsonb_array_elements(annotation -> 'strokes') WITH ORDINALITY AS strokes (stroke, stroke_number)
  ))
FROM versions JOIN media ON media.id = versions.media_id
WHERE versions.id = comments.version_id
  -- 720 stored pixels, at each pixel aspect ratio that broadcast SD uses.
  AND (media.height = 608 AND media.width IN (720, 768, 811, 1024, 1081)
    OR media.height = 512 AND media.width IN (640, 683, 720, 853, 910))
  AND (media.mime = 'application/mxf' OR media.previews @> '{"codec": "mpeg2video"}');
