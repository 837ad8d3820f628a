import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStructuralSharing } from '../../../../shared/hooks/useStructuralSharing';
import { MAX_FONT_SCALE } from '../../../../shared/ui/Text';
import {
  usePermissions,
  useProjectFields,
  useProjectPeople,
} from '../../../../sync/overviewHooks';
import { breakFieldLines, listLineFields } from '../../fieldLines';
import { useFolderPaths } from '../../queryScope';
import { TileContext, type TileSettings } from '../../tileContext';
import { createTileLabels } from '../../tileLabels';

interface Props extends Pick<
  TileSettings,
  'projectId' | 'showsPaths' | 'view' | 'metrics' | 'scrollX' | 'onPressItem'
> {
  children: ReactNode;
}

export function TileProvider({
  projectId,
  showsPaths,
  view,
  metrics,
  scrollX,
  onPressItem,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const labels = createTileLabels(t);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const permissions = usePermissions(projectId);
  const folderPaths = useFolderPaths();

  const fieldLineCount = breakFieldLines(
    listLineFields(view.visibleFields, showsPaths),
    metrics.textWidth / fontScale,
  ).length;
  // A new identity would render every tile.
  const settings = useStructuralSharing<TileSettings>({
    t,
    labels,
    projectId,
    folderPaths,
    showsPaths,
    view: {
      visibleFields: view.visibleFields,
      thumbScaling: view.thumbScaling,
    },
    metrics,
    scrollX,
    fontScale,
    fieldLineCount,
    fields,
    people,
    permissions,
    onPressItem,
  });
  return <TileContext value={settings}>{children}</TileContext>;
}
