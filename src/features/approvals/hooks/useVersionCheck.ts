import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { RequestError } from '../../../shared/api/requestError';
import { selectAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';

const CONFLICT_STATUS = 409;

/**
 * A request names the newest versions of `assets`. The returned function rejects if one of those has
 * changed since the caller mounted, or since its previous call.
 */
export function useVersionCheck(assets: Asset[]): () => Promise<void> {
  const { t } = useTranslation('approvals');
  const sync = useSync();
  const checkedAssetsRef = useRef(assets);
  const projectId = assets[0]?.projectId ?? '';

  return async () => {
    await sync.pullProject(projectId);
    const records = selectAssets(sync.store.getState(), projectId);
    const currentAssets = assets.flatMap(({ id }) => records.get(id) ?? []);
    const checkedIds = new Set(
      checkedAssetsRef.current.map(({ versionId }) => versionId),
    );
    checkedAssetsRef.current = currentAssets;
    const [changed, ...others] = currentAssets.filter(
      ({ versionId }) => !checkedIds.has(versionId),
    );
    if (changed) {
      throw new RequestError(
        CONFLICT_STATUS,
        'version_changed',
        t('editor.versionChanged', {
          name: changed.name,
          number: changed.versionNumber,
          count: others.length + 1,
        }),
      );
    }
  };
}
