CREATE TABLE "watermark_directories" (
	"prefix" text PRIMARY KEY NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "share_visits" ADD COLUMN "streamed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "watermark" boolean DEFAULT false NOT NULL;