import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deletion } from '../../../../domain/schemas/items';
import { useApi } from '../../../shared/api/viewerContext';
import { Button } from '../../../shared/ui/Button';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { usePermissions } from '../../../sync/overviewHooks';
import { fetchRestorableDeletions } from '../api/trashApi';

interface Props {
  projectId: string;
  onRestore: (deletions: Deletion[]) => Promise<void>;
}

/** Restores, after a confirmation, every entry that the viewer may: those of unloaded pages too. */
export function RestoreAllButton({ projectId, onRestore }: Props): ReactNode {
  const { t } = useTranslation('folders');
  const api = useApi();
  const canRestoreAny = usePermissions(projectId).includes('deleteAny');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        label={t('trash.restoreAll')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t(canRestoreAny ? 'trash.confirmAll' : 'trash.confirmOwn')}
        message={t('trash.confirmMessage')}
        confirmLabel={t('trash.restore')}
        onConfirm={() =>
          fetchRestorableDeletions(api, projectId).then(onRestore)
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
