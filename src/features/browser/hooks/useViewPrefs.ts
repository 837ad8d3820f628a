import {
  usePreference,
  usePreferenceStore,
} from '../../../shared/preferences/preferenceStore';
import { useProjectFields } from '../../../sync/overviewHooks';
import {
  DEFAULT_VIEW,
  resolveViewPrefs,
  viewPrefsSchema,
  type ViewPrefs,
} from '../viewPrefs';

const GLOBAL_VIEW_PREFERENCE = {
  key: 'view/global',
  schema: viewPrefsSchema.catch(DEFAULT_VIEW),
};
const FOLDER_KEY_PREFIX = 'view/folder/';
const folderViewSchema = viewPrefsSchema.nullable().catch(null);

export interface ViewControls {
  view: ViewPrefs;
  updateView: (changes: Partial<ViewPrefs>) => void;
  /** Makes this view the default, and discards each folder's own. A collection has none. */
  applyToAllFolders?: () => Promise<void>;
}

export function useViewPrefs(
  projectId: string,
  folderId: string,
): ViewControls {
  const preferences = usePreferenceStore();
  const fields = useProjectFields(projectId);
  const [globalView] = usePreference(GLOBAL_VIEW_PREFERENCE);
  const [folderView, setFolderView] = usePreference({
    key: FOLDER_KEY_PREFIX + folderId,
    schema: folderViewSchema,
  });
  const view = resolveViewPrefs(folderView ?? globalView, fields);

  return {
    view,
    updateView: changes => setFolderView({ ...view, ...changes }),
    applyToAllFolders: async () => {
      await preferences.writeValue(GLOBAL_VIEW_PREFERENCE.key, view);
      await preferences.removeByPrefix(FOLDER_KEY_PREFIX);
    },
  };
}
