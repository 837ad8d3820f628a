import { detectFfmpeg } from '../../../media/ffmpeg';
import { selectDecoder } from '../../../media/fileType';
import { findPlainMedia } from '../../../media/plainMedia';
import { PREVIEW_ERRORS } from '../../../media/previewErrors';
import { assertCompleteFile } from '../../../media/truncation';
import { getKeyMime, getOriginalAlias } from '../keys';
import type { MediaChange } from '../publishMedia';
import { prepareImage } from './prepareImage';
import { probeMedia } from './probeMedia';
import type { StageContext } from './stageContext';

/** Queues the probe for a worker that has FFmpeg. Until then a plain file plays as it is. */
async function deferProbe({
  row,
  inputPath,
}: StageContext): Promise<MediaChange> {
  const deferral: MediaChange = { nextStage: 'probe_media', processing: false };
  const plainMedia = await findPlainMedia(inputPath, row.mime);
  if (!plainMedia) {
    return {
      ...deferral,
      previewError: row.kind === 'file' ? null : PREVIEW_ERRORS.noFfmpeg,
    };
  }
  const { extension, hasAudio, ...columns } = plainMedia;
  const { width, height } = columns;
  const key = getOriginalAlias(row.id, extension);
  return {
    ...deferral,
    ...columns,
    mime: getKeyMime(key),
    previews: { hasAudio },
    addedRenditions: [
      {
        label: 'original',
        key,
        width,
        height,
        sizeBytes: row.sizeBytes,
        frameExact: false,
      },
    ],
  };
}

/** The first stage of every upload. */
export async function inspectMedia(
  context: StageContext,
): Promise<MediaChange> {
  const decoder = selectDecoder(context.row.mime);
  if (decoder) {
    await assertCompleteFile(context.inputPath, context.row.sizeBytes);
  }
  switch (decoder) {
    case 'sharp':
      return prepareImage(context, context.inputPath);
    case 'ffmpeg':
      return (await detectFfmpeg()).isInstalled
        ? probeMedia(context)
        : deferProbe(context);
    case null:
      return {
        kind: 'file',
        previewError:
          context.row.kind === 'file' ? null : PREVIEW_ERRORS.unsupported,
      };
  }
}
