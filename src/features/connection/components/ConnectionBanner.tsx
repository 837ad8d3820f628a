import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { Banner } from '../../../shared/ui/Banner';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { selectUnsentEditCount } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { ProtocolBanner } from './ProtocolBanner';
import { RefusedEditRow } from './RefusedEditRow';

/** The notices under every header: being offline, and edits that the server refused. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('connection');
  const isOnline = useIsOnline();
  const unsentCount = useSyncState(selectUnsentEditCount);
  const refusedEdits = useSyncState(state => state.refusedEdits);
  const { visibleItems, moreButton } = useLimitedList(refusedEdits);
  const [isListOpen, setIsListOpen] = useState(false);
  if (isListOpen && refusedEdits.length === 0) {
    setIsListOpen(false);
  }

  return (
    <>
      <ProtocolBanner />
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message={
            unsentCount > 0
              ? t('offlineWithChanges', { count: unsentCount })
              : t('offline')
          }
        />
      )}
      {refusedEdits.length > 0 && (
        <Banner
          icon="error-outline"
          message={t('refusedCount', { count: refusedEdits.length })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <Sheet
        visible={isListOpen}
        title={t('notSent.title')}
        onClose={() => setIsListOpen(false)}
      >
        <RowGroup flat>
          {visibleItems.map(edit => (
            <RefusedEditRow key={edit.id} edit={edit} />
          ))}
          {moreButton}
        </RowGroup>
      </Sheet>
    </>
  );
}
