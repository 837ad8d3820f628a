CREATE TABLE "activity_log_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"is_guest" boolean NOT NULL,
	"guest_name" text,
	"guest_email" text,
	"detail" text NOT NULL,
	"subject_count" integer NOT NULL,
	"undo_id" uuid,
	"is_undone" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_log_subjects" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"entry_id" bigint NOT NULL,
	"name" text,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "preview_bytes" bigint;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "is_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "purge_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "revoked_with" text;--> statement-breakpoint
ALTER TABLE "activity_log_entries" ADD CONSTRAINT "activity_log_entries_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_log_subjects" ADD CONSTRAINT "activity_log_subjects_entry_id_activity_log_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."activity_log_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_log_entries_project_id_id_index" ON "activity_log_entries" USING btree ("project_id","id");--> statement-breakpoint
CREATE INDEX "activity_log_entries_project_id_actor_id_id_index" ON "activity_log_entries" USING btree ("project_id","actor_id","id");--> statement-breakpoint
CREATE INDEX "activity_log_entries_undo_id_index" ON "activity_log_entries" USING btree ("undo_id") WHERE undo_id is not null;--> statement-breakpoint
CREATE INDEX "activity_log_subjects_entry_id_id_index" ON "activity_log_subjects" USING btree ("entry_id","id");--> statement-breakpoint
CREATE INDEX "media_unmeasured_index" ON "media" USING btree ("created_at") WHERE preview_bytes is null;