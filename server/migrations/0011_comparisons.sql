CREATE TABLE "comparisons" (
	"from_media_id" uuid NOT NULL,
	"to_media_id" uuid NOT NULL,
	"outcome" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comparisons_from_media_id_to_media_id_pk" PRIMARY KEY("from_media_id","to_media_id")
);
--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_from_media_id_media_id_fk" FOREIGN KEY ("from_media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_to_media_id_media_id_fk" FOREIGN KEY ("to_media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "comparisons_to_media_id_index" ON "comparisons" USING btree ("to_media_id");