import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../domain/schemas/assets';
import { RequestError } from '../shared/api/requestError';
import { selectAssets } from './selectors';
import { useSync } from './syncContext';

const CONFLICT_STATUS = 409;

/**
 * For a form that sends the newest versions of `assets`. The returned function rejects if one of those
 * has changed since its asset joined `assets`, or since the function's previous call.
 */
export function useVersionCheck(assets: Asset[]): () => Promise<void> {
  const { t } = useTranslation();
  const sync = useSync();
  const seenVersionIdsRef = useRef(new Map<string, string>());
  const projectId = assets[0]?.projectId;

  useEffect(() => {
    const previousIds = seenVersionIdsRef.current;
    seenVersionIdsRef.current = new Map(
      assets.map(({ id, versionId }) => [id, previousIds.get(id) ?? versionId]),
    );
  }, [assets]);

  return async () => {
    if (!projectId) {
      return;
    }
    await sync.pullProject(projectId);
    const records = selectAssets(sync.store.getState(), projectId);
    const seenVersionIds = seenVersionIdsRef.current;
    const changedAssets = [...seenVersionIds.keys()]
      .flatMap(id => records.get(id) ?? [])
      .filter(({ id, versionId }) => versionId !== seenVersionIds.get(id));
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
