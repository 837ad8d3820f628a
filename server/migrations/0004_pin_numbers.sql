ALTER TABLE "comments" ADD COLUMN "pin_number" integer;--> statement-breakpoint
UPDATE "comments" SET "pin_number" = "pins"."number"
FROM (
	SELECT "id", row_number() OVER (
		PARTITION BY "version_id", "audience", "share_id"
		ORDER BY "parent_id" IS NOT NULL, "created_at", "id"
	) AS "number"
	FROM "comments"
	WHERE "anchor" IS NOT NULL AND NOT "deleted"
) AS "pins"
WHERE "pins"."id" = "comments"."id";
