import type { ReactNode } from 'react';
import type { FieldPatch } from '../../../../../domain/schemas/assets';
import type { Folder } from '../../../../../domain/schemas/folders';
import { isDecisionStatus } from '../../../../../domain/permissions';
import { useFrozenValue } from '../../../../shared/hooks/useFrozenValue';
import { usePermissions } from '../../../../sync/overviewHooks';
import { RatingSheet } from '../../../fields/components/RatingSheet';
import { SetFieldSheet } from '../../../fields/components/SetFieldSheet';
import { StatusSheet } from '../../../fields/components/StatusSheet';
import { TagSheet } from '../../../fields/components/TagSheet';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useEditFields } from '../../../../sync/editHooks';
import {
  useBrowserState,
  useIsSelecting,
  useSheetProps,
} from '../../browserStore';
import { useItemSet } from '../../itemSets';
import { ItemMenu } from './ItemMenu';

function getCommonValue<Value>([first, ...others]: Value[]): Value | 'mixed' {
  return first !== undefined && others.every(value => value === first)
    ? first
    : 'mixed';
}

interface Props {
  folder: Folder;
  actions: ItemActions;
}

/** The row menu, and the field editors of one tile or of the selection. */
export function ItemSheets({ folder, actions }: Props): ReactNode {
  const { projectId } = folder;
  const permissions = usePermissions(projectId);
  const editFields = useEditFields(projectId);
  const isSelecting = useIsSelecting();
  const finishBulkAction = useBrowserState(state => state.finishBulkAction);
  const renewArrangement = useBrowserState(state => state.renewArrangement);
  const itemIds = useBrowserState(state => state.sheetItemIds);
  const items = useItemSet(folder, itemIds);
  const statusProps = useSheetProps('status');
  const ratingProps = useSheetProps('rating');
  const fieldProps = useSheetProps('fields');
  const tagProps = useSheetProps('tags');

  const { assets } = items;
  // A version that arrives while the sheet is open must not take a decision.
  const decidedAssets = useFrozenValue(
    assets,
    statusProps.visible ? 'status' : null,
  );

  const applyPatch = async (patch: FieldPatch): Promise<void> => {
    // Someone else may have deleted the assets while the sheet was open.
    if (assets.length === 0) {
      return;
    }
    const targets = isDecisionStatus(patch.status) ? decidedAssets : assets;
    if (!isSelecting) {
      await editFields(targets, patch);
      return;
    }
    const result = await actions.editItemFields(targets, patch);
    if (result && result.failedIds.length > 0) {
      finishBulkAction(itemIds, result.failedIds);
    } else {
      // The selection stays, for the next field.
      renewArrangement();
    }
  };

  return (
    <>
      <ItemMenu projectId={projectId} items={items} actions={actions} />
      <StatusSheet
        {...statusProps}
        permissions={permissions}
        value={getCommonValue(assets.map(asset => asset.status))}
        onSelect={status => applyPatch({ status })}
      />
      <RatingSheet
        {...ratingProps}
        value={getCommonValue(assets.map(asset => asset.rating))}
        onSelect={rating => applyPatch({ rating })}
      />
      <TagSheet
        {...tagProps}
        projectId={projectId}
        assets={assets}
        onChange={applyPatch}
      />
      <SetFieldSheet
        {...fieldProps}
        projectId={projectId}
        assets={assets}
        onChange={applyPatch}
      />
    </>
  );
}
