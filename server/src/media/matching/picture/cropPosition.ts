import { maxBy, sum } from 'es-toolkit';
import type { Size } from '../../sizes';
import { selectAnalysisSize } from './framing';
import type { FrameReader, Rectangle } from './planes';

// Encoders round a bar to an even size, which moves the picture off the centre. The first wins a tie.
const PIXEL_OFFSETS = [0, -1, 1];

export function centerCrop(size: Size, crop: Size): Rectangle {
  return {
    ...crop,
    x: Math.floor((size.width - crop.width) / 2),
    y: Math.floor((size.height - crop.height) / 2),
  };
}

/** A small size that keeps each pixel along the side that `crop` shortens. */
export function selectBarSampleSize(size: Size, crop: Size): Size {
  const side = crop.height < size.height ? 'height' : 'width';
  return { ...selectAnalysisSize(size), [side]: size[side] };
}

/** The luma of each row, for `y`, or of each column, summed over all frames. */
function sumLines(reader: FrameReader, axis: 'x' | 'y'): number[] {
  const { width, height } = reader.size;
  const sums = Array<number>(axis === 'y' ? height : width).fill(0);
  for (let frame = 0; frame < reader.frameCount; frame += 1) {
    const samples = reader.readFrame(frame);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        const line = axis === 'y' ? y : x;
        sums[line] = (sums[line] ?? 0) + (samples[y * width + x] ?? 0);
      }
    }
  }
  return sums;
}

/** Places `crop` between black bars, where it holds the most light. `reader` has the size of `selectBarSampleSize`. */
export function placeCropBetweenBars(
  reader: FrameReader,
  size: Size,
  crop: Size,
): Rectangle {
  const [axis, side] =
    crop.height < size.height
      ? (['y', 'height'] as const)
      : (['x', 'width'] as const);
  const centered = centerCrop(size, crop);
  if (centered[axis] === 0) {
    return centered;
  }
  const sums = sumLines(reader, axis);
  const starts = PIXEL_OFFSETS.map(offset => centered[axis] + offset);
  return {
    ...centered,
    [axis]: maxBy(starts, start => sum(sums.slice(start, start + crop[side]))),
  };
}
