import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { useCommentTarget } from '../../comments/session/sessionContext';
import { useCaptions } from '../captionsContext';
import { CaptionShareQuestion } from './CaptionShareQuestion';

export function CaptionNotices(): ReactNode {
  const { t } = useTranslation('captions');
  const { asset, version } = useCommentTarget();
  const { hasLoadFailed, reloadCues } = useCaptions();
  return hasLoadFailed ? (
    <Banner
      icon="error-outline"
      message={t('loadFailed')}
      onPress={reloadCues}
    />
  ) : (
    <CaptionShareQuestion projectId={asset.projectId} versions={[version]} />
  );
}
