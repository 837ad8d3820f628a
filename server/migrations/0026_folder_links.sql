CREATE TABLE "followed_versions" (
	"share_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"excluded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "followed_versions_share_id_version_id_pk" PRIMARY KEY("share_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "received_files" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"share_id" uuid,
	"author_user_id" uuid,
	"author_visit_id" uuid
);
--> statement-breakpoint
ALTER TABLE "uploads" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "folder_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "auto_update" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "waiting_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "upload_folder_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "upload_limit_bytes" bigint DEFAULT 10000000000 NOT NULL;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "visit_id" uuid;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "share_id" uuid;--> statement-breakpoint
ALTER TABLE "followed_versions" ADD CONSTRAINT "followed_versions_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followed_versions" ADD CONSTRAINT "followed_versions_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "received_files" ADD CONSTRAINT "received_files_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "received_files" ADD CONSTRAINT "received_files_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "received_files" ADD CONSTRAINT "received_files_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "received_files" ADD CONSTRAINT "received_files_author_visit_id_share_visits_id_fk" FOREIGN KEY ("author_visit_id") REFERENCES "public"."share_visits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "followed_versions_version_id_index" ON "followed_versions" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "received_files_share_id_index" ON "received_files" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "received_files_author_user_id_index" ON "received_files" USING btree ("author_user_id");--> statement-breakpoint
CREATE INDEX "received_files_author_visit_id_index" ON "received_files" USING btree ("author_visit_id");--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_upload_folder_id_folders_id_fk" FOREIGN KEY ("upload_folder_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shares_folder_id_index" ON "shares" USING btree ("folder_id") WHERE folder_id is not null;--> statement-breakpoint
CREATE INDEX "shares_upload_folder_id_index" ON "shares" USING btree ("upload_folder_id") WHERE upload_folder_id is not null;--> statement-breakpoint
CREATE INDEX "uploads_share_id_index" ON "uploads" USING btree ("share_id") WHERE share_id is not null;