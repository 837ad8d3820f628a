import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useViewer } from '../../../../shared/api/viewerContext';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup, SectionTitle } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useIsVisitor } from '../../audience/useAudience';
import { THREAD_SORT_PREFERENCE } from '../../preferences';
import {
  useCommentSession,
  useSessionState,
  useThreads,
} from '../../session/sessionContext';
import {
  filterThreads,
  THREAD_FILTERS,
  THREAD_SORTS,
} from '../../session/threads';

function SortOptions(): ReactNode {
  const { t } = useTranslation('comments');
  const { playhead, paging } = useCommentSession();
  const [sort, setSort] = usePreference(THREAD_SORT_PREFERENCE);
  const sorts = THREAD_SORTS.filter(
    value => playhead || paging || value !== 'timecode',
  );
  return (
    <Segments
      label={t('view.sortLabel')}
      options={sorts.map(value => ({
        value,
        label: t(
          `view.sorts.${paging && value === 'timecode' ? 'page' : value}`,
        ),
      }))}
      value={sorts.includes(sort) ? sort : 'oldest'}
      onChange={setSort}
    />
  );
}

function FilterOptions({ onChosen }: { onChosen: () => void }): ReactNode {
  const { t } = useTranslation('comments');
  const { store } = useCommentSession();
  const { authorId } = useViewer().author;
  const threads = useThreads();
  const isVisitor = useIsVisitor();
  const currentFilter = useSessionState(state => state.filter);
  return (
    <View role="radiogroup" aria-label={t('view.filterLabel')}>
      <RowGroup flat>
        {THREAD_FILTERS.filter(
          filter => !isVisitor || filter !== 'mentions',
        ).map(filter => (
          <Row
            key={filter}
            role="radio"
            aria-checked={filter === currentFilter}
            label={t(`view.filters.${filter}`)}
            value={String(filterThreads(threads, filter, authorId).length)}
            trailing={
              <View style={styles.check}>
                {filter === currentFilter && <Icon name="check" color="tint" />}
              </View>
            }
            onPress={() => {
              store.setState({ filter });
              onChosen();
            }}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function CommentFilterSheet(): ReactNode {
  const { t } = useTranslation('comments');
  const { store } = useCommentSession();
  const isOpen = useSessionState(state => state.isFilterSheetOpen);
  const closeSheet = (): void => store.setState({ isFilterSheetOpen: false });
  return (
    <Sheet isMenu visible={isOpen} title={t('view.title')} onClose={closeSheet}>
      <View style={styles.sections}>
        <SectionTitle>{t('view.sortLabel')}</SectionTitle>
        <SortOptions />
        <SectionTitle>{t('view.filterLabel')}</SectionTitle>
      </View>
      <FilterOptions onChosen={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.sm },
  check: { width: 22 },
});
