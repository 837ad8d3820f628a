import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { FullScreen } from '../../hooks/useFullScreen';

export function FullScreenButton({
  isFullScreen,
  toggleFullScreen,
}: FullScreen): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <IconButton
      icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
      label={t(isFullScreen ? 'exitFullScreen' : 'fullScreen')}
      onPress={toggleFullScreen}
    />
  );
}
