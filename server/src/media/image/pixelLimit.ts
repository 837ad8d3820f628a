import { MAX_IMAGE_PIXELS } from '../../../../domain/limits';
import { PreviewError } from '../previewErrors';
import type { Size } from '../sizes';

export function assertPixelLimit({ width, height }: Size): void {
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new PreviewError('tooManyPixels', `Image is ${width}x${height}`);
  }
}
