import type { Rendition } from '../../../../../domain/schemas/media';
import { runImageProcess } from '../../../media/image/runImageProcess';
import type { PictureFile } from '../../../media/sizes';
import type { MediaChange } from '../publishMedia';
import { ensureLocalOriginal } from './localOriginal';
import type { InputContext, StageContext } from './stageContext';
import { storeOutput, storeThumbnails } from './storeOutputs';

export async function storePicture(
  context: InputContext,
  { fileName, width, height }: PictureFile,
  key?: string,
): Promise<Omit<Rendition, 'label'>> {
  return {
    ...(await storeOutput(context, fileName, key)),
    width,
    height,
    frameExact: true,
  };
}

export async function prepareImage(
  context: StageContext,
  imagePath: string,
): Promise<MediaChange> {
  const image = await runImageProcess(context, imagePath);
  const screen = await storePicture(context, image.screen);
  const zoom = image.zoom ? await storePicture(context, image.zoom) : screen;
  return {
    kind: 'image',
    width: image.width,
    height: image.height,
    previewError: null,
    previews: {
      thumbnails: await storeThumbnails(context, image.thumbnails),
      codec: image.codec,
      hdr: image.hdr,
    },
    addedRenditions: [
      { ...screen, label: 'screen' },
      { ...zoom, label: 'zoom' },
    ],
  };
}

export async function prepareOriginalImage(
  context: StageContext,
): Promise<MediaChange> {
  return prepareImage(context, await ensureLocalOriginal(context));
}
