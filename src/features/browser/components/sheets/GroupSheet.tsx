import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { useProjectFields } from '../../../../sync/overviewHooks';
import { useBrowserStore, useSheetProps } from '../../browserStore';
import { getFieldLabel } from '../../fieldText';
import type { FilterControls } from '../../hooks/useQueryControls';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { listGroupFields } from '../../viewPrefs';

interface Props extends ViewControls, Pick<FilterControls, 'updateFilter'> {
  projectId: string;
}

export function GroupSheet({
  projectId,
  view,
  updateView,
  updateFilter,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const store = useBrowserStore();
  const fields = useProjectFields(projectId);
  const sheetProps = useSheetProps('group');
  return (
    <MenuSheet
      {...sheetProps}
      title={t('group.title')}
      items={[null, ...listGroupFields(fields)].map(groupBy => ({
        label: groupBy ? getFieldLabel(groupBy, fields) : t('group.none'),
        selected: groupBy === view.groupBy,
        onSelect: () => {
          store.setState({ collapsedKeys: [] });
          updateView({ groupBy });
          // One folder alone would make a single group.
          if (groupBy === 'folder') {
            updateFilter({ includeSubfolders: true });
          }
        },
      }))}
    />
  );
}
