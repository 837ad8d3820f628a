import { useMemo } from 'react';
import type { CutMapping } from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import type { ComparisonStatus } from '../../../sync/comparisonHooks';
import { listChangeItems, type ChangeItem } from '../changeItems';
import { useCutMapping } from './useCutMapping';

export interface VersionChanges {
  status: ComparisonStatus;
  mapping: CutMapping | null;
  /** In playing order. Empty unless `status` is ready. */
  items: ChangeItem[];
}

export function useChangeItems(
  projectId: string,
  older: Version | undefined,
  newer: Version | undefined,
): VersionChanges {
  const { status, mapping } = useCutMapping(projectId, older, newer);
  const items = useMemo(
    () => (mapping ? listChangeItems(mapping) : []),
    [mapping],
  );
  return { status, mapping, items };
}
