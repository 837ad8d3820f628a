ALTER TABLE "versions" ADD COLUMN "poster_frame" integer;--> statement-breakpoint
ALTER TABLE "versions" ADD COLUMN "thumbnails" jsonb;--> statement-breakpoint
UPDATE "versions" SET "poster_frame" = "media"."poster_frame" FROM "media"
WHERE "media"."id" = "versions"."media_id" AND "media"."poster_frame" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "media" DROP COLUMN "poster_frame";