import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/ui/Button';
import { Header } from '../../../../shared/ui/Header';
import { useBrowserState } from '../../browserStore';
import { FilterMatchesContext, listMatchingIds } from '../../filterMatches';
import { countItems } from '../../itemSets';
import { useSelection } from '../SelectionProvider';

export function SelectionHeader(): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const setSelection = useBrowserState(state => state.setSelection);
  const endSelection = useBrowserState(state => state.endSelection);
  const { items, shownIds, isAllSelected, canSelectAll } = useSelection();
  const matches = useContext(FilterMatchesContext);
  return (
    <Header
      title={t('selection.count', { count: countItems(items) })}
      subtitle={canSelectAll ? undefined : t('common:loadGuard.loading')}
      leading={
        <Button
          variant="quiet"
          label={t('common:cancel')}
          onPress={endSelection}
        />
      }
      trailing={
        <Button
          variant="plain"
          disabled={!canSelectAll && !isAllSelected}
          label={t(
            isAllSelected ? 'selection.deselectAll' : 'selection.selectAll',
          )}
          onPress={() =>
            setSelection(
              isAllSelected ? [] : listMatchingIds(shownIds, matches),
            )
          }
        />
      }
    />
  );
}
