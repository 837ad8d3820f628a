import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../../shared/ui/IconButton';
import { stepZoom, type Zoom } from '../../hooks/useZoom';
import { MAX_SCALE, MIN_SCALE } from '../../zoomGeometry';

export function ZoomButtons({ zoom }: { zoom: Zoom }): ReactNode {
  const { t } = useTranslation('playback');
  const targetScale = useStore(zoom.store, state => state.targetScale);
  return (
    <>
      <IconButton
        icon="zoom-out"
        label={t('zoom.out')}
        disabled={targetScale <= MIN_SCALE}
        onPress={() => stepZoom(zoom, -1)}
      />
      <IconButton
        icon="zoom-in"
        label={t('zoom.in')}
        disabled={targetScale >= MAX_SCALE}
        onPress={() => stepZoom(zoom, 1)}
      />
    </>
  );
}
