import { noop } from 'es-toolkit';
import { useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../shared/ui/Toast';
import {
  selectKeepStatus,
  selectSourceIds,
  type KeepStatus,
} from '../offline/keepStatus';
import { toSourceRef, type KeepableItem } from '../offline/keptSource';
import type { OfflineState } from '../offline/offlineStore';
import { getRenditionState } from '../offline/requiredMedia';
import { OfflineLibraryContext } from '../transfersContext';

interface KeepOffline {
  /** False in a share, which has no account to keep media for. */
  isAvailable: boolean;
  /** Every item is kept, or will be once it has downloaded. */
  isRequested: boolean;
  /** Skips assets with nothing to play. Both functions confirm with a toast. */
  keepItems(): void;
  releaseItems(): void;
}

const subscribeToNothing = (): (() => void) => noop;

/** Undefined in a share. */
function useOptionalOfflineState<Value>(
  selector: (state: OfflineState) => Value,
): Value | undefined {
  const store = useContext(OfflineLibraryContext)?.state;
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store && selector(store.getState()),
  );
}

function canKeep(item: KeepableItem): boolean {
  return !('versionId' in item) || getRenditionState(item) !== 'none';
}

function hasSource(state: OfflineState, item: KeepableItem): boolean {
  return selectSourceIds(state, item).length > 0;
}

/** Null if nothing keeps `item` offline. */
export function useKeepStatus(
  item: KeepableItem | undefined,
): KeepStatus | null {
  return (
    useOptionalOfflineState(state => item && selectKeepStatus(state, item)) ??
    null
  );
}

export function useKeepOffline(items: KeepableItem[]): KeepOffline {
  const { t } = useTranslation(['transfers', 'common']);
  const showToast = useShowToast();
  const library = useContext(OfflineLibraryContext);
  const isRequested = useOptionalOfflineState(
    state =>
      items.every(item => hasSource(state, item) || !canKeep(item)) &&
      items.some(item => hasSource(state, item)),
  );
  const reportFailure = (): void =>
    showToast({ message: t('common:errors.storeFailed') });

  return {
    isAvailable: library !== null,
    isRequested: isRequested ?? false,
    keepItems: () => {
      const refs = items.filter(canKeep).map(toSourceRef);
      const message =
        refs.length > 0
          ? t('offline.keeping', { count: refs.length })
          : t('offline.nothingToKeep');
      library
        ?.keepSources(refs)
        .then(() => showToast({ message }), reportFailure);
    },
    releaseItems: () => {
      if (!library) {
        return;
      }
      const countKeptItems = (): number =>
        items.filter(item => hasSource(library.state.getState(), item)).length;
      const count = countKeptItems();
      library.releaseSources(items.map(({ id }) => id)).then(() => {
        const remainingCount = countKeptItems();
        showToast({
          message:
            remainingCount > 0
              ? t('offline.keptWithFolder', { count: remainingCount })
              : t('offline.released', { count }),
        });
      }, reportFailure);
    },
  };
}
