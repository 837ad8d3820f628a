import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Rendition } from '../../../../../domain/schemas/media';
import { runImageProcess } from '../../../media/image/runImageProcess';
import type { PictureFile } from '../../../media/sizes';
import type { MediaChange } from '../publishMedia';
import type { StageContext } from './stageContext';
import { storeOutput, storeThumbnails } from './storeOutputs';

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

/** An image decoder reads all of a file, and only a local one. */
export async function prepareOriginalImage(
  context: StageContext,
): Promise<MediaChange> {
  const { services, row, scratchDirectory, signal } = context;
  let path = services.storage.findLocalPath(row.storageKey);
  if (!path) {
    path = join(scratchDirectory, 'original');
    const original = await services.storage.readObject(row.storageKey);
    await writeFile(path, original, { signal });
  }
  return prepareImage(context, path);
}
