CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"folder_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_key" text NOT NULL,
	"field_search_key" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'none' NOT NULL,
	"rating" integer DEFAULT 0 NOT NULL,
	"tags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"custom" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"uploader_id" uuid,
	"deleted" boolean DEFAULT false NOT NULL,
	"deletion_id" uuid,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"asset_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"uploader_id" uuid,
	"saved_status" text DEFAULT 'needs_review' NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"key" uuid PRIMARY KEY NOT NULL,
	"asset_id" uuid,
	"comment_id" uuid,
	"uploader_id" uuid NOT NULL,
	"size_bytes" integer,
	"mime" text,
	"processing" boolean DEFAULT false NOT NULL,
	"preview_files" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"method" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_id" uuid,
	"pending_avatar_id" uuid,
	"avatar_error" text,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"author_user_id" uuid,
	"author_visit_id" uuid,
	"parent_id" uuid,
	"audience" text NOT NULL,
	"share_id" uuid,
	"text" text NOT NULL,
	"timecode_ms" integer,
	"frame" integer,
	"end_timecode_ms" integer,
	"end_frame" integer,
	"anchor" jsonb,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"annotation_key" text,
	"annotation" jsonb,
	"mentioned_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"resolved" boolean DEFAULT false NOT NULL,
	"resolved_updated_at" timestamp (3) with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"author_user_id" uuid,
	"author_visit_id" uuid,
	"share_id" uuid,
	"status" text NOT NULL,
	"previous_status" text,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_selections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "field_definitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"options" jsonb,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_key" text NOT NULL,
	"path" uuid[] NOT NULL,
	"creator_id" uuid,
	"deleted" boolean DEFAULT false NOT NULL,
	"deletion_id" uuid,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"kind" text NOT NULL,
	"mime" text NOT NULL,
	"file_extension" text DEFAULT '' NOT NULL,
	"duration_ms" integer,
	"packet_span_ms" integer DEFAULT 0 NOT NULL,
	"width" integer,
	"height" integer,
	"thumb_key" text,
	"previews" jsonb NOT NULL,
	"processing" boolean NOT NULL,
	"preview_error" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"sequence" bigserial PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"author_user_id" uuid,
	"author_visit_id" uuid,
	"activity" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "muted_projects" (
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	CONSTRAINT "muted_projects_user_id_project_id_pk" PRIMARY KEY("user_id","project_id")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"push" boolean NOT NULL,
	"in_app" boolean NOT NULL,
	"email" boolean NOT NULL,
	CONSTRAINT "notification_prefs_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"required_permission" text,
	"type" text NOT NULL,
	"action" text NOT NULL,
	"author_user_id" uuid,
	"author_visit_id" uuid,
	"asset_ids" uuid[] NOT NULL,
	"comment_id" uuid,
	"share_id" uuid,
	"batch_key" text,
	"count" integer NOT NULL,
	"in_app" boolean NOT NULL,
	"push" boolean NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_mails" (
	"notification_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "project_reviewers" (
	"project_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "project_reviewers_project_id_member_id_pk" PRIMARY KEY("project_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_key" text NOT NULL,
	"root_folder_id" uuid NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"members_can_share" boolean DEFAULT false NOT NULL,
	"reviewers_can_approve" boolean DEFAULT true NOT NULL,
	"reviewers_can_comment" boolean DEFAULT true NOT NULL,
	"reviewers_can_download" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_assets" (
	"share_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "share_assets_share_id_asset_id_pk" PRIMARY KEY("share_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "share_visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"share_id" uuid NOT NULL,
	"gate_version" integer NOT NULL,
	"user_id" uuid,
	"session_id" uuid,
	"guest_name" text,
	"view_count" integer DEFAULT 0 NOT NULL,
	"viewed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"token" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"theme" text DEFAULT 'dark' NOT NULL,
	"layout" text DEFAULT 'grid' NOT NULL,
	"accent" text DEFAULT '#0b63ce' NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"invitees" text[] DEFAULT '{}' NOT NULL,
	"allow_comments" boolean DEFAULT true NOT NULL,
	"allow_approve" boolean DEFAULT true NOT NULL,
	"allow_download" boolean DEFAULT false NOT NULL,
	"passcode_hash" text,
	"gate_version" integer DEFAULT 1 NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_by" uuid,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shares_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"project_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"nonce" uuid DEFAULT gen_random_uuid() NOT NULL,
	"event" text NOT NULL,
	"edit_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "revisions_project_id_revision_pk" PRIMARY KEY("project_id","revision")
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deletions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"project_id" uuid NOT NULL,
	"item_type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"descendant_count" integer NOT NULL,
	"folder_level_count" integer NOT NULL,
	"owner_id" uuid,
	"deleted_by" uuid,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_chunks" (
	"upload_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"digest" text NOT NULL,
	"part_tag" text,
	"writer_count" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "upload_chunks_upload_id_chunk_index_pk" PRIMARY KEY("upload_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"folder_id" uuid NOT NULL,
	"asset_id" uuid,
	"name" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"media_id" uuid NOT NULL,
	"multipart_id" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_visit_id_share_visits_id_fk" FOREIGN KEY ("author_visit_id") REFERENCES "public"."share_visits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_parent_id_comments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_author_visit_id_share_visits_id_fk" FOREIGN KEY ("author_visit_id") REFERENCES "public"."share_visits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_selections" ADD CONSTRAINT "export_selections_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_definitions" ADD CONSTRAINT "field_definitions_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_projects" ADD CONSTRAINT "muted_projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_projects" ADD CONSTRAINT "muted_projects_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_mails" ADD CONSTRAINT "pending_mails_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_reviewers" ADD CONSTRAINT "project_reviewers_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_reviewers" ADD CONSTRAINT "project_reviewers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_assets" ADD CONSTRAINT "share_assets_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_assets" ADD CONSTRAINT "share_assets_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_assets" ADD CONSTRAINT "share_assets_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_visits" ADD CONSTRAINT "share_visits_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_visits" ADD CONSTRAINT "share_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_visits" ADD CONSTRAINT "share_visits_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_deleted_by_users_id_fk" FOREIGN KEY ("deleted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_chunks" ADD CONSTRAINT "upload_chunks_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assets_project_id_revision_id_index" ON "assets" USING btree ("project_id","revision","id");--> statement-breakpoint
CREATE INDEX "assets_project_id_created_at_index" ON "assets" USING btree ("project_id","created_at") WHERE not deleted;--> statement-breakpoint
CREATE INDEX "assets_project_id_status_index" ON "assets" USING btree ("project_id","status") WHERE not deleted;--> statement-breakpoint
CREATE INDEX "assets_folder_id_index" ON "assets" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "assets_deletion_id_index" ON "assets" USING btree ("deletion_id") WHERE deleted;--> statement-breakpoint
CREATE UNIQUE INDEX "assets_folder_id_name_key_index" ON "assets" USING btree ("folder_id","name_key") WHERE not deleted;--> statement-breakpoint
CREATE INDEX "assets_search_prefix_index" ON "assets" USING btree (search_key collate "C") WHERE not deleted;--> statement-breakpoint
CREATE INDEX "assets_search_index" ON "assets" USING gin ((search_key || ' ' || field_search_key) gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "versions_asset_id_number_index" ON "versions" USING btree ("asset_id","number");--> statement-breakpoint
CREATE INDEX "versions_media_id_index" ON "versions" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "attachments_asset_id_index" ON "attachments" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "attachments_comment_id_index" ON "attachments" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_refresh_token_hash_index" ON "sessions" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_refresh_token_hash_index" ON "sessions" USING btree ("previous_refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_email_index" ON "sign_in_challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "comments_project_id_revision_id_index" ON "comments" USING btree ("project_id","revision","id");--> statement-breakpoint
CREATE INDEX "comments_asset_id_index" ON "comments" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "comments_version_id_index" ON "comments" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "comments_parent_id_index" ON "comments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "comments_share_id_index" ON "comments" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "comments_author_user_id_index" ON "comments" USING btree ("author_user_id");--> statement-breakpoint
CREATE INDEX "comments_author_visit_id_index" ON "comments" USING btree ("author_visit_id");--> statement-breakpoint
CREATE INDEX "decisions_project_id_revision_id_index" ON "decisions" USING btree ("project_id","revision","id");--> statement-breakpoint
CREATE INDEX "decisions_asset_id_index" ON "decisions" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "decisions_version_id_index" ON "decisions" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "decisions_share_id_index" ON "decisions" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "decisions_author_user_id_index" ON "decisions" USING btree ("author_user_id");--> statement-breakpoint
CREATE INDEX "decisions_author_visit_id_index" ON "decisions" USING btree ("author_visit_id");--> statement-breakpoint
CREATE INDEX "export_selections_created_at_index" ON "export_selections" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "field_definitions_workspace_id_index" ON "field_definitions" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "folders_project_id_revision_id_index" ON "folders" USING btree ("project_id","revision","id");--> statement-breakpoint
CREATE INDEX "folders_parent_id_index" ON "folders" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "folders_deletion_id_index" ON "folders" USING btree ("deletion_id") WHERE deleted;--> statement-breakpoint
CREATE UNIQUE INDEX "folders_parent_id_name_key_index" ON "folders" USING btree ("parent_id","name_key") WHERE not deleted;--> statement-breakpoint
CREATE INDEX "folders_search_index" ON "folders" USING gin (search_key gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "activities_project_id_index" ON "activities" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE in_app and not read;--> statement-breakpoint
CREATE INDEX "notifications_project_id_updated_at_index" ON "notifications" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_comment_id_user_id_type_index" ON "notifications" USING btree ("comment_id","user_id","type");--> statement-breakpoint
CREATE INDEX "project_reviewers_member_id_index" ON "project_reviewers" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "projects_workspace_id_index" ON "projects" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "share_assets_asset_id_index" ON "share_assets" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "share_assets_version_id_index" ON "share_assets" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "share_visits_share_id_index" ON "share_visits" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "share_visits_session_id_index" ON "share_visits" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "shares_project_id_index" ON "shares" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "shares_invitees_index" ON "shares" USING gin ("invitees");--> statement-breakpoint
CREATE INDEX "revisions_edit_id_index" ON "revisions" USING btree ("edit_id");--> statement-breakpoint
CREATE INDEX "deletions_project_id_sequence_index" ON "deletions" USING btree ("project_id","sequence");--> statement-breakpoint
CREATE INDEX "deletions_created_at_index" ON "deletions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "uploads_created_at_index" ON "uploads" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "members_workspace_id_email_index" ON "members" USING btree ("workspace_id","email");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_email_index" ON "members" USING btree ("email");