import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../../../shared/format';
import { getIconKind, KIND_ICONS } from '../../../../shared/ui/MediaThumbnail';
import type { MediaPageProps } from './pageProps';
import { PictureLayer } from './PictureLayer';
import { ProcessingNotice } from './ProcessingNotice';
import { StageNotice } from './StageNotice';

/** A version with no rendition: still processing, failed, or a file of another kind. */
export function NoPreviewPage({
  name,
  version,
  geometry,
  exportAction,
  rebuildAction,
}: MediaPageProps & { name: string }): ReactNode {
  const { t } = useTranslation('playback');
  const { processing, previewError, kind, sizeBytes, cueCount } = version;
  const content = cueCount
    ? t('states.captionFile', { count: cueCount })
    : t('states.noPreviewTitle');
  const details = `${formatBytes(sizeBytes)} · ${content}`;
  return (
    <>
      <View style={geometry.picture}>
        <PictureLayer mediaKey={version.thumbnails.at(-1)?.key} />
      </View>
      {processing && !previewError ? (
        <ProcessingNotice progress={version.progress} />
      ) : (
        <StageNotice
          icon={
            previewError
              ? 'error-outline'
              : KIND_ICONS[getIconKind({ kind, name })]
          }
          title={name}
          message={previewError ? `${details}\n${previewError}` : details}
          actions={[previewError ? rebuildAction : undefined, exportAction]}
        />
      )}
    </>
  );
}
