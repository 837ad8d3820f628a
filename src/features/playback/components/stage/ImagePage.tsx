import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../../shared/api/viewerContext';
import { SPACE } from '../../../../shared/theme/metrics';
import { useCanPrefetch } from '../../hooks/useCanPrefetch';
import { selectIsZoomed } from '../../hooks/useZoom';
import { ScaledImage } from '../ScaledImage';
import { LoadFailureNotice } from './LoadFailureNotice';
import type { MediaPageProps } from './pageProps';
import { PictureFrame } from './PictureFrame';
import { PictureLayer } from './PictureLayer';
import { StageLabel } from './StageLabel';

/** Three layers, each sharper than the one beneath: thumbnail, screen size and zoom size. */
export function ImagePage({
  version,
  geometry,
  playback,
  isCurrent,
  overlay,
  exportAction,
  rebuildAction,
}: MediaPageProps): ReactNode {
  const { t } = useTranslation('playback');
  const { zoom } = playback;
  const canPrefetch = useCanPrefetch(playback);
  const isOnline = useIsOnline();
  const isZoomed = useStore(
    zoom.store,
    state => isCurrent && selectIsZoomed(state),
  );
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<'offline' | 'error' | null>(null);

  const retryLoad = (): void => {
    setFailure(null);
    setRetryCount(retryCount + 1);
  };
  if (failure === 'offline' && isOnline) {
    retryLoad();
  } else if (failure === 'error' && !isOnline) {
    setFailure('offline');
  }

  const screenImage = version.renditions.find(
    ({ label }) => label === 'screen',
  );
  const zoomImage = version.renditions.find(({ label }) => label === 'zoom');
  const isScreenImageTooSmall =
    geometry.picture.width * PixelRatio.get() > (screenImage?.width ?? 0) &&
    zoomImage?.key !== screenImage?.key;

  return (
    <>
      <PictureFrame
        geometry={geometry}
        zoom={zoom}
        isCurrent={isCurrent}
        overlay={overlay}
      >
        <PictureLayer mediaKey={version.thumbKey} />
        <PictureLayer
          key={retryCount}
          mediaKey={canPrefetch ? screenImage?.key : null}
          onLoad={() => setFailure(null)}
          onError={() => setFailure('error')}
        />
        {zoomImage && isCurrent && (isZoomed || isScreenImageTooSmall) && (
          <ScaledImage
            mediaKey={zoomImage.key}
            pixelSize={{
              width: zoomImage.width ?? 1,
              height: zoomImage.height ?? 1,
            }}
            displaySize={geometry.picture}
          />
        )}
      </PictureFrame>
      {failure === 'offline' && (
        <StageLabel text={t('states.offlineImage')} style={styles.offline} />
      )}
      {failure === 'error' && isCurrent && (
        <LoadFailureNotice
          title={t('states.imageFailedTitle')}
          onRetry={retryLoad}
          exportAction={exportAction}
          rebuildAction={rebuildAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offline: { bottom: SPACE.sm },
});
