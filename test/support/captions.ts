import type { UploadOptions } from '../../dev/uploadFile';
import type { Studio } from './studio';
import { ingestFile } from './uploadSteps';

const formatTimestamp = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');

export function formatSrt(
  cues: [startMs: number, endMs: number, text: string][],
) {
  return cues
    .map(
      ([startMs, endMs, text], index) =>
        `${index + 1}\n${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`,
    )
    .join('\n');
}

/** Uploads an SRT file to the project's root, and returns its asset once it is parsed. */
export function ingestCaptions(
  studio: Studio,
  name: string,
  cues: Parameters<typeof formatSrt>[0] = [[0, 1000, 'Hello']],
  options: UploadOptions = {},
) {
  return ingestFile(studio, Buffer.from(formatSrt(cues)), { name, ...options });
}
