import { isCaptionExtension } from '../../../../../domain/captionFiles';
import { detectFfmpeg } from '../../../media/ffmpeg';
import {
  detectFileType,
  selectDecoder,
  SIGNATURE_BYTES,
} from '../../../media/fileType';
import { findPlainMedia } from '../../../media/plainMedia';
import { PREVIEW_ERRORS } from '../../../media/previewErrors';
import { assertCompleteFile } from '../../../media/truncation';
import { getKeyMime, getOriginalAlias } from '../keys';
import { prepareDocument } from '../pages/prepareDocument';
import { hasEncodedRendition, type MediaChange } from '../publishMedia';
import { prepareCaptions } from './prepareCaptions';
import { prepareOriginalImage } from './prepareImage';
import { probeMedia } from './probeMedia';
import type { StageContext } from './stageContext';

/** Queues the probe for a worker that has FFmpeg. Until then a plain file plays as it is. */
async function deferProbe({
  row,
  readInput,
}: StageContext): Promise<MediaChange> {
  const deferral: MediaChange = { state: 'awaitingFfmpeg' };
  if (hasEncodedRendition(row)) {
    return deferral;
  }
  const plainMedia = await findPlainMedia(readInput, row.mime);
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

async function inspectFile(context: StageContext): Promise<MediaChange> {
  const { kind, mime, fileExtension } = context.row;
  if (kind === 'file' && isCaptionExtension(fileExtension)) {
    return prepareCaptions(context);
  }
  const decoder = selectDecoder(mime);
  if (decoder) {
    await assertCompleteFile(context.readInput, context.row.sizeBytes);
  }
  switch (decoder) {
    case 'sharp':
      return prepareOriginalImage(context);
    case 'pdfium':
      return prepareDocument(context);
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

/** The first stage of every build. For a build that is resumed, it queues the remaining encodes. */
export async function inspectMedia(
  context: StageContext,
): Promise<MediaChange> {
  const { row, build, readInput } = context;
  if (build.state === 'encoding') {
    return { state: 'encoding' };
  }
  // The row holds what an earlier build concluded, which a rebuild must not depend on.
  const fileType = await detectFileType(
    await readInput(0, Math.min(row.sizeBytes, SIGNATURE_BYTES)),
  );
  return {
    ...fileType,
    ...(await inspectFile({ ...context, row: { ...row, ...fileType } })),
  };
}
