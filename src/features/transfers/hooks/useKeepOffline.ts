import { noop } from 'es-toolkit';
import { useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useShowToast } from '../../../shared/ui/Toast';
import { canKeepOffline } from '../offline/requiredMedia';
import { TransfersContext } from '../transfersContext';

interface KeepOffline {
  /** False in a share, which has no account to keep media for. */
  isAvailable: boolean;
  /** True from the request on, while the download may still be running. */
  isKept(asset: Pick<Asset, 'id'>): boolean;
  /** Skips assets with nothing to play. Both functions confirm with a toast. */
  keepAssets(assets: Asset[]): void;
  releaseAssets(assets: Pick<Asset, 'id'>[]): void;
}

const subscribeToNothing = (): (() => void) => noop;

export function useKeepOffline(): KeepOffline {
  const { t } = useTranslation(['transfers', 'common']);
  const showToast = useShowToast();
  const library = useContext(TransfersContext)?.offlineLibrary;
  const keptAssets = useSyncExternalStore(
    library?.state.subscribe ?? subscribeToNothing,
    () => library?.state.getState().keptAssets,
  );
  const isKept: KeepOffline['isKept'] = ({ id }) =>
    keptAssets?.has(id) ?? false;

  const reportOutcome = (
    change: Promise<void> | undefined,
    message: string,
  ): void => {
    change?.then(
      () => showToast({ message }),
      () => showToast({ message: t('common:errors.storeFailed') }),
    );
  };

  return {
    isAvailable: library !== undefined,
    isKept,
    keepAssets: assets => {
      const playable = assets.filter(canKeepOffline);
      reportOutcome(
        library?.keepAssets(playable),
        playable.length > 0
          ? t('offline.keeping', { count: playable.length })
          : t('offline.nothingToKeep'),
      );
    },
    releaseAssets: assets => {
      const assetIds = assets.filter(isKept).map(({ id }) => id);
      reportOutcome(
        library?.releaseAssets(assetIds),
        t('offline.released', { count: assetIds.length }),
      );
    },
  };
}
