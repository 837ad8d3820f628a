CREATE TABLE "undo_entries" (
	"undo_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"inverse" jsonb NOT NULL,
	"undone" boolean DEFAULT false NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "undo_entries_undo_id_asset_id_pk" PRIMARY KEY("undo_id","asset_id")
);--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "status_follows_verdict" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "state" text DEFAULT 'standing' NOT NULL;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "set_aside_by_user_id" uuid;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "undo_id" uuid;--> statement-breakpoint
ALTER TABLE "undo_entries" ADD CONSTRAINT "undo_entries_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "undo_entries" ADD CONSTRAINT "undo_entries_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "undo_entries_asset_id_index" ON "undo_entries" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "undo_entries_version_id_index" ON "undo_entries" USING btree ("version_id");--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_set_aside_by_user_id_users_id_fk" FOREIGN KEY ("set_aside_by_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "decisions_set_aside_by_user_id_index" ON "decisions" USING btree ("set_aside_by_user_id");--> statement-breakpoint
CREATE INDEX "notifications_undo_id_index" ON "notifications" USING btree ("undo_id") WHERE undo_id is not null;--> statement-breakpoint
UPDATE "decisions" SET "updated_at" = "created_at", "state" = CASE WHEN "withdrawn" THEN 'undone' ELSE 'standing' END;--> statement-breakpoint
-- A decision is replaced by its author's next one on the version, unless that repeats it in another share.
UPDATE "decisions" SET "state" = 'replaced', "updated_at" = "replacement"."created_at"
FROM (
	SELECT "earlier"."id", min("later"."created_at") AS "created_at"
	FROM "decisions" AS "earlier"
	JOIN "decisions" AS "later" ON "later"."version_id" = "earlier"."version_id"
		AND coalesce("later"."author_user_id", "later"."author_visit_id", "later"."former_author_id")
			= coalesce("earlier"."author_user_id", "earlier"."author_visit_id", "earlier"."former_author_id")
		AND ("later"."created_at", "later"."revision", "later"."id") > ("earlier"."created_at", "earlier"."revision", "earlier"."id")
		AND ("later"."status" <> "earlier"."status" OR "later"."share_id" IS NOT DISTINCT FROM "earlier"."share_id")
	WHERE NOT "earlier"."withdrawn" AND NOT "later"."withdrawn"
	GROUP BY "earlier"."id"
) AS "replacement"
WHERE "decisions"."id" = "replacement"."id";--> statement-breakpoint
-- The decisions of a share's visitors leave reviewers' Inboxes and pending mail.
UPDATE "notifications" SET "required_permission" = 'viewTeamThreads'
WHERE "type" = 'status' AND ("author_visit_id" IS NOT NULL OR EXISTS (
	SELECT FROM "decisions"
	WHERE "decisions"."share_id" IS NOT NULL AND "decisions"."asset_id" = "notifications"."asset_ids"[1]
		AND "decisions"."author_user_id" = "notifications"."author_user_id" AND "decisions"."status" = "notifications"."action"
));--> statement-breakpoint
UPDATE "activities" SET "activity" = "activity" || jsonb_build_object('shareId', "decisions"."share_id")
FROM "decisions"
WHERE "activity"->>'type' = 'status' AND "decisions"."share_id" IS NOT NULL
	AND "decisions"."asset_id"::text = "activity"->'assetIds'->>0
	AND coalesce("decisions"."author_user_id", "decisions"."author_visit_id") = coalesce("activities"."author_user_id", "activities"."author_visit_id");--> statement-breakpoint
-- A comment has one Inbox item for each reader, which is a mention only while it names them.
DELETE FROM "notifications" USING "comments", "notifications" AS "other"
WHERE "comments"."id" = "notifications"."comment_id" AND "other"."comment_id" = "comments"."id"
	AND "other"."user_id" = "notifications"."user_id" AND "other"."id" <> "notifications"."id"
	AND ("notifications"."type" = 'mention') <> ("notifications"."user_id" = ANY("comments"."mentioned_user_ids"));--> statement-breakpoint
UPDATE "notifications" SET "type" = 'comment', "action" = CASE WHEN "comments"."parent_id" IS NULL THEN 'comment' ELSE 'reply' END
FROM "comments"
WHERE "comments"."id" = "notifications"."comment_id" AND "notifications"."type" = 'mention'
	AND "comments"."edited_at" IS NOT NULL AND "notifications"."user_id" <> ALL("comments"."mentioned_user_ids");--> statement-breakpoint
-- Ends every cursor, so that clients drop the decisions that they may no longer see.
UPDATE "revisions" SET "nonce" = gen_random_uuid();--> statement-breakpoint
ALTER TABLE "decisions" DROP COLUMN "previous_status";--> statement-breakpoint
ALTER TABLE "decisions" DROP COLUMN "withdrawn";
