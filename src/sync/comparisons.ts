import { findBaseRendition } from '../../domain/baseRendition';
import type { Version } from '../../domain/schemas/assets';
import {
  comparisonSchema,
  type Comparison,
} from '../../domain/schemas/comparisons';
import { toRequestError } from '../shared/api/requestError';
import { defineStoredFormat } from '../shared/device/storedFormat';
import { getProjectScope, type SyncDependencies } from './dependencies';

const COMPARISON_FORMAT = defineStoredFormat<Comparison>([]);

/** `fromVersionId` is the older version. */
export interface VersionPair {
  projectId: string;
  fromVersionId: string;
  toVersionId: string;
  /** A rebuild changes them, and may change the result. */
  renditionKeys: string[];
}

export function describeVersionPair(
  projectId: string,
  from: Version,
  to: Version,
): VersionPair {
  return {
    projectId,
    fromVersionId: from.versionId,
    toVersionId: to.versionId,
    renditionKeys: [from, to].flatMap(
      version => findBaseRendition(version)?.key ?? [],
    ),
  };
}

export function getPairKey(pair: VersionPair): string {
  return [pair.fromVersionId, pair.toVersionId, ...pair.renditionKeys].join(
    ' ',
  );
}

/** A ready comparison is fetched once. An unavailable one is read from the device only while offline. */
export async function loadComparison(
  { api, records }: Pick<SyncDependencies, 'api' | 'records'>,
  pair: VersionPair,
): Promise<Comparison> {
  // Under the project's scope, so that it is deleted when access to the project ends.
  const scope = `${getProjectScope(pair.projectId)}/comparisons`;
  const key = getPairKey(pair);
  const [value] = await records.readValues(scope, [key]);
  const stored = value ? COMPARISON_FORMAT.deserializeValue(value) : undefined;
  if (stored?.state === 'ready') {
    return stored;
  }
  try {
    const fetched = await api.request(
      'GET',
      `/versions/${pair.toVersionId}/changes`,
      comparisonSchema,
      { params: { from: pair.fromVersionId } },
    );
    if (fetched.state !== 'pending') {
      const put = [{ key, value: COMPARISON_FORMAT.serializeValue(fetched) }];
      // After a failed write, the next load fetches again.
      await records.writeBatch(scope, { put }).catch(() => {});
    }
    return fetched;
  } catch (error) {
    if (stored && toRequestError(error).isUnreachable) {
      return stored;
    }
    throw error;
  }
}
