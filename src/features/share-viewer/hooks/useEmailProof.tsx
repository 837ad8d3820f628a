import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useShowToast } from '../../../shared/ui/Toast';
import {
  GuestCodeSheet,
  GuestEmailSheet,
} from '../components/GuestEmailSheets';

interface EmailProof {
  /** Resolves to false if the guest cancels. */
  proveEmail: () => Promise<boolean>;
  sheets: ReactNode;
}

export function useEmailProof(): EmailProof {
  const { t } = useTranslation('shareViewer');
  const showToast = useShowToast();
  const emailDialog = useDialog(GuestEmailSheet);
  const codeDialog = useDialog(GuestCodeSheet);

  async function askForProof(initialEmail: string): Promise<boolean> {
    const email = await emailDialog.open(initialEmail);
    if (!email) {
      return false;
    }
    const outcome = await codeDialog.open(email);
    if (outcome === 'retry') {
      return askForProof(email);
    }
    if (outcome === 'proven') {
      showToast({ message: t('email.confirmed') });
    }
    return outcome === 'proven';
  }

  return {
    proveEmail: () => askForProof(''),
    sheets: (
      <>
        {emailDialog.element}
        {codeDialog.element}
      </>
    ),
  };
}
