import {
  assetFilterSchema,
  EMPTY_FILTER,
  type AssetFilter,
} from '../../../../domain/filtering';
import { usePreference } from '../../../shared/preferences/preferenceStore';

const storedFilterSchema = assetFilterSchema.catch(EMPTY_FILTER);

/** Stored apart from the view, since "Use for all folders" must not hide assets elsewhere. */
export function useFolderFilter(
  folderId: string,
): [AssetFilter, (filter: AssetFilter) => void] {
  return usePreference({
    key: `view/filter/${folderId}`,
    schema: storedFilterSchema,
  });
}
