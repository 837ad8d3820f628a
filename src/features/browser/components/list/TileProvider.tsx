import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../../../shared/ui/Text';
import {
  usePermissions,
  useProjectFields,
  useProjectPeople,
} from '../../../../sync/overviewHooks';
import { breakFieldLines, FIELD_LINE_HEIGHT } from '../../fieldLines';
import { TileContext, type TileSettings } from '../../tileContext';

interface Props extends Pick<
  TileSettings,
  'projectId' | 'folderId' | 'view' | 'metrics' | 'scrollX' | 'onPressItem'
> {
  children: ReactNode;
}

/** Keeps the identity of every part of `value` that is equal to the previous render's. */
function useStructuralSharing<Value>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const shared = replaceEqualDeep(previous, value);
  if (shared !== previous) {
    setPrevious(shared);
  }
  return shared;
}

export function TileProvider({
  projectId,
  folderId,
  view,
  metrics,
  scrollX,
  onPressItem,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const permissions = usePermissions(projectId);

  const fieldLineCount = breakFieldLines(
    view.visibleFields,
    metrics.textWidth / fontScale,
  ).length;
  // A new sort or grouping rebuilds the metrics and field lists, which tiles memoize by identity.
  const settings = useStructuralSharing<TileSettings>({
    t,
    projectId,
    folderId,
    view,
    metrics,
    scrollX,
    fontScale,
    fieldLinesHeight: fieldLineCount * FIELD_LINE_HEIGHT * fontScale,
    fields,
    people,
    permissions,
    onPressItem,
  });
  return <TileContext value={settings}>{children}</TileContext>;
}
