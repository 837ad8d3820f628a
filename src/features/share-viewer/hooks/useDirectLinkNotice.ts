import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLatestCallback } from '../../../shared/hooks/useLatestCallback';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useShowToast } from '../../../shared/ui/Toast';
import { useLink } from '../linkContext';

const NOTICE_DURATION_MS = 6000;
const isToldSchema = z.boolean().catch(false);

/** The gallery says what the sender sees. A visitor whose first link leads past it is told by a toast. */
export function useDirectLinkNotice(): void {
  const { t } = useTranslation('shareViewer');
  const { session, target } = useLink();
  const showToast = useShowToast();
  const [isTold, setIsTold] = usePreference({
    key: `${session.options.storageScope}/engagementNotice`,
    schema: isToldSchema,
  });
  const tellVisitor = useLatestCallback(() => {
    if (target && !isTold) {
      showToast({
        message: t('gallery.engagementNotice'),
        durationMs: NOTICE_DURATION_MS,
      });
    }
    setIsTold(true);
  });
  useEffect(() => {
    tellVisitor();
  }, [tellVisitor]);
}
