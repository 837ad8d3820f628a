CREATE TABLE "guest_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"email" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_reply_mails" (
	"email" text NOT NULL,
	"comment_id" uuid NOT NULL,
	CONSTRAINT "pending_reply_mails_email_comment_id_pk" PRIMARY KEY("email","comment_id")
);
--> statement-breakpoint
CREATE TABLE "share_mail_opt_outs" (
	"share_id" uuid NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "share_mail_opt_outs_share_id_email_pk" PRIMARY KEY("share_id","email")
);
--> statement-breakpoint
CREATE TABLE "version_offers" (
	"user_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	CONSTRAINT "version_offers_user_id_version_id_pk" PRIMARY KEY("user_id","version_id")
);
--> statement-breakpoint
ALTER TABLE "share_assets" DROP CONSTRAINT "share_assets_share_id_asset_id_pk";--> statement-breakpoint
ALTER TABLE "share_assets" ADD CONSTRAINT "share_assets_share_id_version_id_pk" PRIMARY KEY("share_id","version_id");--> statement-breakpoint
ALTER TABLE "versions" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "versions" ADD COLUMN "former_asset_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "share_assets" ADD COLUMN "former_asset_name" text;--> statement-breakpoint
ALTER TABLE "share_visits" ADD COLUMN "guest_email" text;--> statement-breakpoint
ALTER TABLE "share_visits" ADD COLUMN "primary_visit_id" uuid;--> statement-breakpoint
ALTER TABLE "guest_challenges" ADD CONSTRAINT "guest_challenges_visit_id_share_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."share_visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_reply_mails" ADD CONSTRAINT "pending_reply_mails_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_mail_opt_outs" ADD CONSTRAINT "share_mail_opt_outs_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "version_offers" ADD CONSTRAINT "version_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "version_offers" ADD CONSTRAINT "version_offers_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "guest_challenges_visit_id_index" ON "guest_challenges" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "pending_reply_mails_comment_id_index" ON "pending_reply_mails" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "version_offers_version_id_index" ON "version_offers" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "share_visits_guest_email_index" ON "share_visits" USING btree ("guest_email") WHERE guest_email is not null;--> statement-breakpoint
CREATE INDEX "share_visits_primary_visit_id_index" ON "share_visits" USING btree ("primary_visit_id") WHERE primary_visit_id is not null;--> statement-breakpoint
-- Uploads of the last week still have their names. One applies if its asset was provably not renamed since.
UPDATE "versions" SET "name" = "uploads"."name"
FROM "uploads", "assets"
WHERE "uploads"."media_id" = "versions"."media_id" AND "uploads"."asset_id" = "versions"."asset_id"
  AND "assets"."id" = "versions"."asset_id" AND "versions"."number" > 1 AND "uploads"."name" <> "assets"."name"
  AND (
    NOT EXISTS (
      SELECT FROM "revisions"
      WHERE "project_id" = "assets"."project_id" AND "event" = 'item.renamed' AND "created_at" >= "versions"."created_at"
    )
    OR EXISTS (
      SELECT FROM "uploads" AS "earlier"
      WHERE "earlier"."asset_id" = "assets"."id" AND "earlier"."name" = "assets"."name"
        AND "earlier"."created_at" <= "assets"."created_at"
    )
  );
