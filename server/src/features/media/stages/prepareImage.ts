import type { Rendition } from '../../../../../domain/schemas/media';
import { runImageProcess } from '../../../media/image/runImageProcess';
import type { PictureFile } from '../../../media/sizes';
import type { MediaChange } from '../publishMedia';
import {
  storeOutput,
  storeThumbnails,
  type StageContext,
} from './stageContext';

async function storePicture(
  context: StageContext,
  { fileName, width, height }: PictureFile,
): Promise<Omit<Rendition, 'label'>> {
  return {
    ...(await storeOutput(context, fileName)),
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
