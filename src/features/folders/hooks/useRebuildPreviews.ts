import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useShowToast } from '../../../shared/ui/Toast';
import { requestPreviewRebuild } from '../../playback/api/previewApi';
import { expectsPreview } from '../../playback/mediaKinds';
import { sendInBatches } from '../api/sendInBatches';
import { formatSubject } from '../bulkReport';
import { RebuildSheet } from '../components/RebuildSheet';
import type { BulkFeedback, BulkOutcome } from './useBulkFeedback';

export function useRebuildPreviews(
  projectId: string,
  { checkConnection, trackRequest, reportResults }: BulkFeedback,
): {
  sheet: ReactNode;
  rebuildPreviews: (assets: readonly Asset[]) => Promise<BulkOutcome | null>;
} {
  const { t } = useTranslation('folders');
  const api = useApi();
  const showToast = useShowToast();
  const { open: askToRebuild, element: sheet } = useDialog(RebuildSheet);

  const rebuildPreviews = async (
    assets: readonly Asset[],
  ): Promise<BulkOutcome | null> => {
    const items = assets.filter(expectsPreview);
    const count = items.length;
    if (count === 0) {
      showToast({ message: t('rebuild.nothing') });
      return null;
    }
    // Many rebuilds can occupy the server for hours, and there is no Undo.
    if (
      !checkConnection('rebuild') ||
      (count > 1 && !(await askToRebuild({ count })))
    ) {
      return null;
    }
    const { results } = await trackRequest(
      'rebuild',
      sendInBatches(api, items, batch =>
        requestPreviewRebuild(
          api,
          projectId,
          batch.map(({ id, versionId }) => ({ assetId: id, versionId })),
        ),
      ),
    );
    return reportResults({
      items,
      results,
      successMessage: t('done.rebuild', {
        count,
        subject: formatSubject(items),
      }),
    });
  };

  return { sheet, rebuildPreviews };
}
