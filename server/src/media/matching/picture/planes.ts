import type { Size } from '../../sizes';

/** Both sides of an analysed picture are multiples of this many pixels. */
export const BLOCK_SIDE = 10;

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** A clip's frames in planar YUV 4:2:0 with video levels. */
export interface FrameReader {
  size: Size;
  frameCount: number;
  /** The result is valid until the next call. */
  readFrame(frame: number): Uint8Array;
}

export interface Plane extends Size {
  /** The index of its first sample in a frame. */
  offset: number;
  /** Pixels per sample, along each side. */
  subsampling: number;
}

export function countSamples({ width, height }: Size): number {
  return width * height * 1.5;
}

export function listPlanes({ width, height }: Size): [Plane, Plane, Plane] {
  const chroma = { width: width / 2, height: height / 2, subsampling: 2 };
  return [
    { width, height, subsampling: 1, offset: 0 },
    { ...chroma, offset: width * height },
    { ...chroma, offset: width * height * 1.25 },
  ];
}

/** The indexes of the samples, in all planes, that `rectangle` touches. It may exceed the picture. */
export function listSampleIndexes(size: Size, rectangle: Rectangle): number[] {
  const indexes: number[] = [];
  for (const { width, height, offset, subsampling } of listPlanes(size)) {
    const left = Math.max(0, Math.floor(rectangle.x / subsampling));
    const top = Math.max(0, Math.floor(rectangle.y / subsampling));
    const right = Math.min(
      width,
      (rectangle.x + rectangle.width) / subsampling,
    );
    const bottom = Math.min(
      height,
      (rectangle.y + rectangle.height) / subsampling,
    );
    for (let y = top; y < bottom; y += 1) {
      for (let x = left; x < right; x += 1) {
        indexes.push(offset + y * width + x);
      }
    }
  }
  return indexes;
}
