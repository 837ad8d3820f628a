import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { PlaybackController } from '../../engine/playbackController';
import { SKIP_MS } from '../../hooks/useSkip';

export function SkipButtons({
  controller,
}: {
  controller: PlaybackController;
}): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <>
      <IconButton
        icon="replay-10"
        label={t('skipBack')}
        onPress={() => controller.skipTime(-SKIP_MS)}
      />
      <IconButton
        icon="forward-10"
        label={t('skipForward')}
        onPress={() => controller.skipTime(SKIP_MS)}
      />
    </>
  );
}
