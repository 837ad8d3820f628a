DROP INDEX "assets_search_index";--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "title_search_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "assets_search_index" ON "assets" USING gin ((search_key || ' ' || title_search_key || ' ' || field_search_key) gin_trgm_ops);--> statement-breakpoint
SELECT graphile_worker.add_job('index_version_titles', '{}'::json) WHERE EXISTS (SELECT FROM versions WHERE name IS NOT NULL);
