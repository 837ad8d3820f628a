import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { selectProjectState } from '../../../sync/selectors';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { PlayerSkeleton } from './PlayerSkeleton';

const NOT_FOUND_STATUS = 404;

interface Props {
  projectId: string;
  isAssetKnown: boolean;
  /** The cache may predate the asset, so only a pull can show that it is gone. */
  hasPulled: boolean;
  onClose: () => void;
}

/** Stands in for the Player while a linked asset loads, or when it can't be found. */
export function PlayerPlaceholder({
  projectId,
  isAssetKnown,
  hasPulled,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const sync = useSync();
  const error = useSyncState(
    state => selectProjectState(state, projectId).error,
  );

  const renderContent = (): ReactNode => {
    if (isAssetKnown || !hasPulled) {
      return <PlayerSkeleton />;
    }
    if (error && error.status !== NOT_FOUND_STATUS) {
      return (
        <LoadFailure
          error={error}
          onRetry={() => sync.pullProject(projectId)}
        />
      );
    }
    return (
      <EmptyState
        icon="hide-image-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:close'), onPress: onClose }}
      />
    );
  };

  return (
    <Screen>
      <Header title={null} onBack={onClose} />
      {renderContent()}
    </Screen>
  );
}
