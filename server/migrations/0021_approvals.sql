CREATE TABLE "approval_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"requester_id" uuid,
	"follower_ids" uuid[] NOT NULL,
	"rule" text DEFAULT 'everyone' NOT NULL,
	"due_at" timestamp (3) with time zone,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"share_id" uuid,
	"next_request_id" uuid,
	"reported_state" text DEFAULT 'open' NOT NULL,
	"reported_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approval_versions" (
	"request_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"is_carried_over" boolean DEFAULT false NOT NULL,
	CONSTRAINT "approval_versions_request_id_version_id_pk" PRIMARY KEY("request_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "approvers" (
	"request_id" uuid NOT NULL,
	"email" text NOT NULL,
	"position" integer NOT NULL,
	"is_outside" boolean NOT NULL,
	"former_author_ids" uuid[] DEFAULT '{}' NOT NULL,
	"sent_reminder" text,
	"reminded_at" timestamp (3) with time zone,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "approvers_request_id_email_pk" PRIMARY KEY("request_id","email")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "sitting_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "approval_request_id" uuid;--> statement-breakpoint
ALTER TABLE "approval_requests" ADD CONSTRAINT "approval_requests_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_requests" ADD CONSTRAINT "approval_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_requests" ADD CONSTRAINT "approval_requests_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_versions" ADD CONSTRAINT "approval_versions_request_id_approval_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."approval_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_versions" ADD CONSTRAINT "approval_versions_version_id_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."versions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvers" ADD CONSTRAINT "approvers_request_id_approval_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."approval_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "approval_requests_project_id_index" ON "approval_requests" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "approval_requests_requester_id_index" ON "approval_requests" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "approval_requests_share_id_index" ON "approval_requests" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "approval_requests_follower_ids_index" ON "approval_requests" USING gin ("follower_ids");--> statement-breakpoint
CREATE INDEX "approval_requests_due_at_index" ON "approval_requests" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "approval_versions_version_id_index" ON "approval_versions" USING btree ("version_id");--> statement-breakpoint
CREATE INDEX "approvers_email_index" ON "approvers" USING btree ("email");--> statement-breakpoint
CREATE INDEX "notifications_sitting_id_user_id_index" ON "notifications" USING btree ("sitting_id","user_id") WHERE sitting_id is not null;--> statement-breakpoint
CREATE INDEX "notifications_approval_request_id_index" ON "notifications" USING btree ("approval_request_id") WHERE approval_request_id is not null;