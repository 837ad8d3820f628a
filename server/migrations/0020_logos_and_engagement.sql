CREATE TABLE "engagements" (
	"visit_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"played_ranges" "int4multirange" DEFAULT '{}' NOT NULL,
	"downloaded_at" timestamp (3) with time zone,
	CONSTRAINT "engagements_visit_id_version_id_pk" PRIMARY KEY("visit_id","version_id")
);
--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "logo" jsonb;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "pending_logo_id" uuid;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "has_logo_failed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "engagements" ADD CONSTRAINT "engagements_visit_id_share_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."share_visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "engagements" ADD CONSTRAINT "engagements_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "engagements_version_id_index" ON "engagements" USING btree ("version_id");