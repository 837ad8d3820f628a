import type { FrameTiming } from '../../../../../domain/schemas/media';

export interface PictureSize {
  width: number;
  height: number;
}

export interface Sequence {
  title: string;
  timeline: FrameTiming;
  pictureSize: PictureSize;
}
