import { PreviewError } from '../previewErrors';
import { renderImage } from './renderImage';
import type { ImageProcessReply } from './runImageProcess';

// The entry of the child process: renders the image at argv[2] into the working directory.

async function createReply(imagePath: string): Promise<ImageProcessReply> {
  try {
    return { image: await renderImage(imagePath) };
  } catch (error) {
    if (error instanceof PreviewError) {
      return { reason: error.reason, message: error.message };
    }
    throw error;
  }
}

console.log(JSON.stringify(await createReply(process.argv[2] ?? '')));
