import type {
  Comparison,
  ComparisonResult,
  UnavailableReason,
} from '../../../../domain/schemas/comparisons';

export function createReadyComparison(result: ComparisonResult): Comparison {
  return { state: 'ready', reason: null, ...result };
}

export function createUnavailableComparison(
  reason: UnavailableReason,
): Comparison {
  return { state: 'unavailable', reason, matches: [], changes: [] };
}
