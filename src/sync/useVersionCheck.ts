import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../domain/schemas/assets';
import { RequestError } from '../shared/api/requestError';
import { selectAssets } from './selectors';
import { useSync } from './syncContext';

const CONFLICT_STATUS = 409;

type AssetVersion = Pick<Asset, 'id' | 'name' | 'versionId' | 'versionNumber'>;

/**
 * The returned function throws if one of `currentAssets` has changed its version since it joined
 * `assets`, or since the call that last reported it.
 */
export function useAssertSeenVersions(
  assets: AssetVersion[],
): (currentAssets: AssetVersion[]) => void {
  const { t } = useTranslation();
  const seenVersionIdsRef = useRef(new Map<string, string>());

  useEffect(() => {
    const previousIds = seenVersionIdsRef.current;
    seenVersionIdsRef.current = new Map(
      assets.map(({ id, versionId }) => [id, previousIds.get(id) ?? versionId]),
    );
  }, [assets]);

  return currentAssets => {
    const seenVersionIds = seenVersionIdsRef.current;
    const changedAssets = currentAssets.filter(
      ({ id, versionId }) => versionId !== seenVersionIds.get(id),
    );
    changedAssets.forEach(({ id, versionId }) =>
      seenVersionIds.set(id, versionId),
    );
    const [firstAsset] = changedAssets;
    if (firstAsset) {
      throw new RequestError(
        CONFLICT_STATUS,
        'version_changed',
        t('errors.versionChanged', {
          name: firstAsset.name,
          number: firstAsset.versionNumber,
          count: changedAssets.length,
        }),
      );
    }
  };
}

/** For a control that sends the newest versions of `assets`. The returned function rejects if one is unseen. */
export function useVersionCheck(assets: Asset[]): () => Promise<void> {
  const sync = useSync();
  const assertSeenVersions = useAssertSeenVersions(assets);
  const projectId = assets[0]?.projectId;

  return async () => {
    if (!projectId) {
      return;
    }
    await sync.pullProject(projectId);
    const records = selectAssets(sync.store.getState(), projectId);
    assertSeenVersions(assets.flatMap(({ id }) => records.get(id) ?? []));
  };
}
