import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemResult } from '../../../../domain/schemas/common';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { Sheet } from '../../../shared/ui/Sheet';
import { Spinner } from '../../../shared/ui/Skeleton';
import { UNDO_DURATION_MS, useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import type { PlaceAction } from '../api/itemApi';
import {
  buildBulkReport,
  listFailedIds,
  type ReportedItem,
} from '../bulkReport';
import { ReportSheet } from '../components/ReportSheet';

const SPINNER_DELAY_MS = 700;

type RequestAction = PlaceAction | 'rename' | 'delete' | 'rebuild';

export interface BulkOutcome {
  failedIds: string[];
}

interface Completion {
  items: readonly ReportedItem[];
  results: ItemResult[];
  /** Shown when every item succeeded. */
  successMessage: string;
  successDetail?: string | null;
  /** A side effect of what succeeded. It is shown even if other items failed. */
  notice?: string | null;
  undo?: () => unknown;
}

export interface BulkFeedback {
  sheets: ReactNode;
  /** False, after saying why, when the server is unreachable. */
  checkConnection(action: RequestAction | 'create' | 'export'): boolean;
  /** Awaits `request`, then the project's new records. Shows a spinner if that takes long. */
  trackRequest<Result>(
    action: RequestAction,
    request: Promise<Result>,
  ): Promise<Result>;
  /** Shows a toast if every item succeeded, and "X of Y done" with the reasons if not. */
  reportResults(completion: Completion): BulkOutcome;
}

export function useBulkFeedback(
  projectId: string,
  onUndone: () => void,
): BulkFeedback {
  const { t } = useTranslation(['folders', 'common']);
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();
  const { open: openReport, element: reportSheet } = useDialog(ReportSheet);
  const [slowAction, setSlowAction] = useState<RequestAction | null>(null);

  const checkConnection: BulkFeedback['checkConnection'] = action => {
    const { isOnline } = api.connectivity.getState();
    if (!isOnline) {
      showToast({ message: t(`needsConnection.${action}`) });
    }
    return isOnline;
  };

  const trackRequest: BulkFeedback['trackRequest'] = (action, request) => {
    const timer = setTimeout(() => setSlowAction(action), SPINNER_DELAY_MS);
    return request
      .finally(
        () =>
          api.connectivity.getState().isOnline && sync.pullProject(projectId),
      )
      .finally(() => {
        clearTimeout(timer);
        setSlowAction(null);
      });
  };

  const reportResults = ({
    items,
    results,
    successMessage,
    successDetail = null,
    notice = null,
    undo,
  }: Completion): BulkOutcome => {
    const report = buildBulkReport(items, results);
    const runUndo = async (): Promise<void> => {
      await undo?.();
      onUndone();
    };
    if (report.failures.length > 0) {
      const canUndo = undo !== undefined && report.doneCount > 0;
      openReport({ ...report, notice, canUndo }).then(
        answer => answer && runUndo(),
      );
    } else if (undo) {
      showToast({
        message: successMessage,
        details: [successDetail, notice],
        action: { label: t('common:undo'), onPress: runUndo },
        durationMs: UNDO_DURATION_MS,
      });
    } else {
      showToast({ message: successMessage });
    }
    return { failedIds: listFailedIds(results) };
  };

  const sheets = (
    <>
      <Sheet
        visible={slowAction !== null}
        title={slowAction ? t(`pending.${slowAction}`) : ''}
        onClose={() => setSlowAction(null)}
      >
        <Spinner />
      </Sheet>
      {reportSheet}
    </>
  );
  return { sheets, checkConnection, trackRequest, reportResults };
}
