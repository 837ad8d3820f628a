CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"folder_id" uuid NOT NULL,
	"filter" jsonb NOT NULL,
	"view" jsonb NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "collections_project_id_revision_id_index" ON "collections" USING btree ("project_id","revision","id");--> statement-breakpoint
CREATE UNIQUE INDEX "collections_project_id_name_key_index" ON "collections" USING btree ("project_id","name_key") WHERE not deleted;