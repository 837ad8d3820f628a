import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useChanges, useCurrentChange } from '../changesContext';

/** Names the change on the stage, while the viewer is going through the changes. */
export function useChangeCaption(): string | undefined {
  const { t } = useTranslation('changes');
  const { items, navigator } = useChanges();
  const isShown = useStore(
    navigator.store,
    state => state.isListOpen || state.isPlaying,
  );
  const item = useCurrentChange(current => (isShown ? current : undefined));
  return (
    item &&
    t('position', { number: items.indexOf(item) + 1, count: items.length })
  );
}
