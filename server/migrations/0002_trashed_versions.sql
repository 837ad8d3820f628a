-- Gives each removed version a Trash entry. All entries are inserted again, so that `sequence` keeps following time.
WITH existing AS (DELETE FROM deletions RETURNING *)
INSERT INTO deletions (id, project_id, item_type, item_id, descendant_count, folder_level_count, owner_id, deleted_by, revision, created_at)
SELECT id, project_id, item_type, item_id, descendant_count, folder_level_count, owner_id, deleted_by, revision, created_at
FROM (
  SELECT id, project_id, item_type, item_id, descendant_count, folder_level_count, owner_id, deleted_by, revision, created_at, sequence
  FROM existing
  UNION ALL
  SELECT gen_random_uuid(), assets.project_id, 'version', versions.id, 0, 0, versions.uploader_id, NULL, assets.revision, versions.deleted_at, 0
  FROM versions JOIN assets ON assets.id = versions.asset_id
  WHERE versions.deleted_at IS NOT NULL
) AS entries
ORDER BY created_at, sequence;
