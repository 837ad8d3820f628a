import { difference, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog, type DialogProps } from '../../../shared/hooks/useDialog';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import {
  describeAudience,
  selectFollowingShares,
} from '../../../sync/followedFolders';
import { useSync } from '../../../sync/syncContext';

function AudienceSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<string, true>): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'audience' });
  return (
    <ConfirmSheet
      visible={visible}
      title={t('confirmTitle')}
      message={input}
      confirmLabel={t('confirm')}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(null)}
    />
  );
}

interface AudienceCheck {
  sheet: ReactNode;
  /** Asks first if a share follows any of the folders `toIds` and not all of `fromIds`. False if the user cancels. */
  confirmAudience(toIds: string[], fromIds: string[]): Promise<boolean>;
}

/** For a drop or a folder upload, where no screen has named the destination's audience. */
export function useAudienceCheck(projectId: string): AudienceCheck {
  const sync = useSync();
  const dialog = useDialog(AudienceSheet);
  return {
    sheet: dialog.element,
    confirmAudience: async (toIds, fromIds) => {
      const state = sync.store.getState();
      const listShares = (id: string) =>
        selectFollowingShares(state, { id, projectId });
      const shares = uniq(toIds.flatMap(listShares));
      const gainedShares = uniq(fromIds).flatMap(id =>
        difference(shares, listShares(id)),
      );
      const message = describeAudience(state, uniq(gainedShares));
      return message === null || (await dialog.open(message)) === true;
    },
  };
}
