CREATE TABLE "reactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"comment_id" uuid NOT NULL,
	"author_user_id" uuid,
	"author_visit_id" uuid,
	"emoji" text NOT NULL,
	"active" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "crop" jsonb;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_author_visit_id_share_visits_id_fk" FOREIGN KEY ("author_visit_id") REFERENCES "public"."share_visits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reactions_comment_id_index" ON "reactions" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "reactions_author_user_id_index" ON "reactions" USING btree ("author_user_id");--> statement-breakpoint
CREATE INDEX "reactions_author_visit_id_index" ON "reactions" USING btree ("author_visit_id");