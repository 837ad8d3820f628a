import { addContainerTags } from '../../../media/containerTags';
import { runFfmpeg } from '../../../media/ffmpeg';
import { isRenderableImage } from '../../../media/fileType';
import { planStill, STILL_FILE_NAME } from '../../../media/plans/picturePlans';
import { ignorePreviewError, PreviewError } from '../../../media/previewErrors';
import { probeFile } from '../../../media/probe';
import { hasVideo } from '../../../media/source';
import { hasEncodedRendition, type MediaChange } from '../publishMedia';
import { prepareAudio } from './prepareAudio';
import { prepareImage, prepareOriginalImage } from './prepareImage';
import { prepareVideo } from './prepareVideo';
import type { StageContext } from './stageContext';

/** Finds out what a file holds, and makes the previews that need no transcode. */
export async function probeMedia(context: StageContext): Promise<MediaChange> {
  const { row, inputLocation } = context;
  if (isRenderableImage(row.mime)) {
    return prepareOriginalImage(context);
  }
  const probed = await probeFile(context, inputLocation).catch(error =>
    // A file with no known signature is not expected to be media, unless an earlier build encoded it.
    row.kind === 'file' && !hasEncodedRendition(row)
      ? ignorePreviewError(error)
      : Promise.reject(error),
  );
  if (!probed || (row.kind === 'file' && !probed.isFormatCertain)) {
    return {};
  }
  const source = await addContainerTags(probed, context.readInput);

  if (source.isStill && hasVideo(source)) {
    await runFfmpeg(context, planStill(source));
    const change = await prepareImage(context, STILL_FILE_NAME);
    return {
      ...change,
      previews: { ...change.previews, codec: source.video.codec },
    };
  }
  if (source.hasUndecodableVideo) {
    throw new PreviewError(
      'unsupported',
      'FFmpeg cannot identify the video stream',
    );
  }
  if (hasVideo(source)) {
    return prepareVideo(context, source);
  }
  return source.audioTracks.length > 0
    ? prepareAudio(context, source)
    : { kind: 'file' };
}
