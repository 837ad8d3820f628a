import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  MAX_APPROVAL_ASSETS,
  MAX_SHARE_ASSETS,
  MAX_STACKED_ASSETS,
} from '../../../../domain/limits';
import { isTeamRole } from '../../../../domain/permissions';
import type { Asset } from '../../../../domain/schemas/assets';
import type { ItemRef } from '../../../../domain/schemas/items';
import { TOO_MANY_STACKED_MESSAGE } from '../../../../domain/schemas/stacks';
import { sortByName } from '../../../../domain/sorting';
import { storeAssetList } from '../../../shared/navigation/assetLists';
import type { IconName } from '../../../shared/ui/Icon';
import { useShowToast } from '../../../shared/ui/Toast';
import { isCurrent } from '../../../sync/loadProgress';
import {
  usePermissions,
  useProjectFields,
  useProjectRole,
} from '../../../sync/overviewHooks';
import { useSync } from '../../../sync/syncContext';
import type { ItemActions } from '../../folders/hooks/useItemActions';
import { useKeepOffline } from '../../transfers/hooks/useKeepOffline';
import { useRemovableVersions } from '../../versions/hooks/useRemovableVersions';
import { listIds } from '../arrangement';
import { useBrowserState } from '../browserStore';
import {
  countItems,
  listAssetsWithin,
  listItemRefs,
  type ItemSet,
} from '../itemSets';

const COMMAND_ICONS = {
  rename: 'edit-outline',
  renameAll: 'edit-outline',
  move: 'drive-file-move-outline',
  copy: 'content-copy-outline',
  status: 'check-circle-outline',
  rating: 'star-outline',
  tags: 'sell-outline',
  fields: 'tune',
  share: 'ios-share',
  requestApproval: 'checklist',
  keep: 'download-for-offline-outline',
  release: 'offline-pin',
  export: 'download',
  newVersion: 'upload',
  stack: 'layers-outline',
  unstack: 'layers-clear-outline',
  exportNotes: 'export-notes-outline',
  exportList: 'table-outline',
  rebuild: 'build-outline',
  delete: 'delete-outline',
} satisfies Record<string, IconName>;

const EDITOR_LIMITS = {
  ShareEditor: MAX_SHARE_ASSETS,
  ApprovalEditor: MAX_APPROVAL_ASSETS,
};

export type CommandName = keyof typeof COMMAND_ICONS;

interface CommandRule {
  /** False hides the command, for a role that never has it. */
  isOffered: boolean;
  disabled?: boolean;
  onSelect: () => unknown;
}

export interface Command extends Omit<CommandRule, 'isOffered'> {
  name: CommandName;
  label: string;
  icon: IconName;
  color?: 'rejected';
}

/** Those of the commands `names` that the viewer may run on `items`, for menus and the bulk bar. */
export function useItemCommands(
  projectId: string,
  names: readonly CommandName[],
  items: ItemSet,
  actions: ItemActions,
): Command[] {
  const { t } = useTranslation('browser');
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useShowToast();
  const permissions = usePermissions(projectId);
  const hasCustomFields = useProjectFields(projectId).length > 0;
  const role = useProjectRole(projectId);
  const offline = useKeepOffline([...items.folders, ...items.assets]);
  const openSheet = useBrowserState(state => state.openSheet);
  const finishBulkAction = useBrowserState(state => state.finishBulkAction);

  const { folders, assets } = items;
  const itemCount = countItems(items);
  // Listed only when a command runs, since a selection can hold every asset of a project.
  const listRefs = (): ItemRef[] => listItemRefs(items);
  const canOrganize = permissions.includes('organize');
  const canDeleteAny =
    folders.some(({ id }) => actions.canDelete({ type: 'folder', id })) ||
    assets.some(({ id }) => actions.canDelete({ type: 'asset', id }));
  const removableVersions = useRemovableVersions(assets[0]);

  const defineBulkCommand = (run: ItemActions['moveItems']): CommandRule => ({
    isOffered: canOrganize,
    onSelect: async () => {
      const result = await run(listRefs());
      if (result) {
        finishBulkAction(listIds(listRefs()), result.failedIds);
      }
    },
  });
  const defineFieldCommand = (
    sheet: 'status' | 'rating' | 'tags' | 'fields',
    exists = true,
  ): CommandRule => ({
    isOffered:
      exists &&
      permissions.includes(sheet === 'status' ? 'decide' : 'editFields'),
    disabled: assets.length === 0,
    onSelect: () => openSheet(sheet, listIds(assets)),
  });
  const runOnNestedAssets = async (
    run: (assets: Asset[]) => unknown,
    waitMessage: string,
  ): Promise<void> => {
    const requirement = {
      projectId,
      isMet: isCurrent,
      message: waitMessage,
    };
    if (folders.length > 0 && !(await actions.waitForLoad(requirement))) {
      return;
    }
    const nestedAssets = listAssetsWithin(
      sync.store.getState(),
      items,
      sortByName,
    );
    if (nestedAssets.length === 0) {
      showToast({ message: t('commands.noAssets') });
    } else {
      run(nestedAssets);
    }
  };
  const openEditor = (
    screen: keyof typeof EDITOR_LIMITS,
    nestedAssets: Asset[],
  ): void => {
    const limit = EDITOR_LIMITS[screen];
    if (nestedAssets.length > limit) {
      showToast({ message: t(`commands.tooMany.${screen}`, { limit }) });
    } else {
      const assetListId = storeAssetList(listIds(nestedAssets));
      const folderId = itemCount === 1 && folders[0]?.id;
      navigation.navigate(screen, {
        projectId,
        assetListId,
        ...(screen === 'ShareEditor' && folderId && { folderId }),
      });
      finishBulkAction(listIds(listRefs()), []);
    }
  };
  const defineEditorCommand = (
    screen: keyof typeof EDITOR_LIMITS,
    isOffered: boolean,
  ): CommandRule => ({
    isOffered,
    onSelect: () =>
      runOnNestedAssets(
        nestedAssets => openEditor(screen, nestedAssets),
        t(`commands.waitFor.${screen}`),
      ),
  });
  const rebuildPreviews = async (nestedAssets: Asset[]): Promise<void> => {
    const result = await actions.rebuildPreviews(nestedAssets);
    if (result) {
      finishBulkAction(listIds(listRefs()), result.failedIds);
    }
  };

  const stackAssets = (): void => {
    if (assets.length > MAX_STACKED_ASSETS) {
      showToast({ message: TOO_MANY_STACKED_MESSAGE });
    } else if (listRefs().every(item => actions.canDelete(item))) {
      openSheet('stack', listIds(assets));
    } else {
      showToast({ message: t('commands.cannotStack') });
    }
  };

  const rules: Record<CommandName, CommandRule> = {
    rename: {
      isOffered: canOrganize,
      onSelect: () => {
        const [item] = listRefs();
        return item && actions.renameItem(item);
      },
    },
    renameAll: defineBulkCommand(actions.renameItems),
    move: defineBulkCommand(actions.moveItems),
    copy: defineBulkCommand(actions.copyItems),
    status: defineFieldCommand('status'),
    rating: defineFieldCommand('rating'),
    tags: defineFieldCommand('tags'),
    fields: defineFieldCommand('fields', hasCustomFields),
    share: defineEditorCommand('ShareEditor', isTeamRole(role)),
    requestApproval: defineEditorCommand(
      'ApprovalEditor',
      permissions.includes('editFields'),
    ),
    keep: {
      isOffered: offline.isAvailable && !offline.isRequested,
      onSelect: offline.keepItems,
    },
    release: {
      isOffered: offline.isAvailable && offline.isRequested,
      onSelect: offline.releaseItems,
    },
    export: {
      isOffered: permissions.includes('downloadOriginal'),
      onSelect: () => actions.exportItems(listRefs()),
    },
    newVersion: {
      isOffered: permissions.includes('upload'),
      disabled: assets.length !== 1,
      onSelect: () => openSheet('newVersion', listIds(assets)),
    },
    stack: {
      isOffered: canOrganize && assets.length > 1 && folders.length === 0,
      onSelect: stackAssets,
    },
    unstack: {
      isOffered: itemCount === 1 && removableVersions.length > 0,
      onSelect: () => openSheet('unstack', listIds(assets)),
    },
    exportNotes: {
      isOffered: true,
      onSelect: () => openSheet('notes', listIds(listRefs())),
    },
    exportList: {
      isOffered: true,
      onSelect: () => actions.exportList(listRefs()),
    },
    rebuild: {
      isOffered: permissions.includes('upload'),
      onSelect: () =>
        runOnNestedAssets(rebuildPreviews, t('commands.waitToRebuild')),
    },
    delete: canDeleteAny
      ? defineBulkCommand(actions.deleteItems)
      : {
          isOffered: canOrganize,
          onSelect: () => showToast({ message: t('commands.cannotDelete') }),
        },
  };

  return names
    .filter(name => rules[name].isOffered)
    .map(name => ({
      name,
      label: t(`commands.${name}`),
      icon: COMMAND_ICONS[name],
      color: name === 'delete' ? 'rejected' : undefined,
      disabled: itemCount === 0 || rules[name].disabled,
      onSelect: rules[name].onSelect,
    }));
}
