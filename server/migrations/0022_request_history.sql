ALTER TABLE "approval_requests" ADD COLUMN "amendments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "approval_versions" ADD COLUMN "requested_name" text;--> statement-breakpoint
ALTER TABLE "approval_versions" ADD COLUMN "requested_number" integer;