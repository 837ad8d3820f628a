import type { ServerMessage } from '../../../../domain/schemas/sync';
import { useServerMessages, useSync } from '../../../sync/syncContext';
import { useLink } from '../linkContext';

// An edit of the share arrives as `project.updated`; the others can change `assetIds` or `folders`.
const PAGE_EVENTS: ServerMessage['type'][] = [
  'ready',
  'project.updated',
  'asset.created',
  'item.moved',
  'item.renamed',
  'item.restored',
];

/** Catches up with the server after a reconnection, or when the sender edits the share. */
export function useShareRefresh(): void {
  const { session } = useLink();
  const sync = useSync();
  useServerMessages(({ type }) => {
    if (PAGE_EVENTS.includes(type)) {
      session.refreshVisit();
      sync.refreshOverview();
    }
    if (type === 'ready') {
      session.playbackReporter.flushRanges();
    }
  });
}
