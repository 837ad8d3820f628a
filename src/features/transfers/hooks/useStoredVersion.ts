import { useContext } from 'react';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import { LocalMediaContext } from '../../../shared/api/viewerContext';

/** The newest version of `asset` that plays without a connection. */
export function useStoredVersion(
  asset: Asset | undefined,
): Version | undefined {
  const localUris = useContext(LocalMediaContext);
  return (
    asset &&
    listVersions(asset).find(({ renditions }) =>
      renditions.some(({ key }) => localUris.has(key)),
    )
  );
}
