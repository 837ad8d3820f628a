import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';

/** Opens the sheet of the comment list, which must be mounted. */
export function CommentFilterButton(): ReactNode {
  const { t } = useTranslation('comments');
  const { store } = useCommentSession();
  const isFiltered = useSessionState(state => state.filter !== 'all');
  return (
    <IconButton
      icon="filter-list"
      label={t('view.button')}
      color={isFiltered ? 'tint' : 'inkSoft'}
      onPress={() => store.setState({ isFilterSheetOpen: true })}
    />
  );
}
