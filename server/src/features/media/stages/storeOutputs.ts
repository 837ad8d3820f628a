import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { Readable } from 'node:stream';
import type {
  Rendition,
  ScrubSheet,
  Thumbnail,
} from '../../../../../domain/schemas/media';
import { readFileRanges } from '../../../media/containers';
import { runFfmpeg } from '../../../media/ffmpeg';
import { readFragmentRanges } from '../../../media/fragments';
import { isVideoPlan } from '../../../media/plans/encodePlan';
import { isStoredFragmented, planMux } from '../../../media/plans/muxing';
import { formatMediaPlaylist } from '../../../media/playlists';
import type { PictureFile } from '../../../media/sizes';
import { getPreviewPrefix } from '../keys';
import { getPlan, type InputContext, type StageContext } from './stageContext';

export type StoredRendition = Pick<
  Rendition,
  'key' | 'sizeBytes' | 'playlistKey'
>;

function getPreviewKey(
  { row, keyToken }: InputContext,
  fileName: string,
): string {
  return getPreviewPrefix(row.id, keyToken) + fileName;
}

/** Copies a file of the scratch directory to storage. */
export async function storeOutput(
  context: InputContext,
  fileName: string,
  key = getPreviewKey(context, fileName),
): Promise<{ key: string; sizeBytes: number }> {
  const path = join(context.scratchDirectory, fileName);
  const { size } = await stat(path);
  await context.services.storage.writeObject(key, createReadStream(path));
  return { key, sizeBytes: size };
}

export async function storeText(
  { services }: InputContext,
  key: string,
  text: string,
): Promise<string> {
  await services.storage.writeObject(key, Readable.from(Buffer.from(text)));
  return key;
}

/** Resolves to the media key. */
export function storeJson(
  context: StageContext,
  fileName: string,
  values: readonly unknown[],
): Promise<string> {
  const key = getPreviewKey(context, fileName);
  return storeText(context, key, JSON.stringify(values));
}

export function storeThumbnails(
  context: InputContext,
  files: PictureFile[],
): Promise<Thumbnail[]> {
  return Promise.all(
    files.map(async ({ fileName, width, height }) => {
      const { key } = await storeOutput(context, fileName);
      return { key, width, height };
    }),
  );
}

/** Stores the files that the keys of `sheet` name. */
export async function storeScrubSheet(
  context: StageContext,
  sheet: ScrubSheet,
): Promise<ScrubSheet> {
  const storeImage = async (fileName: string): Promise<string> =>
    (await storeOutput(context, fileName)).key;
  const { detail } = sheet;
  return {
    ...sheet,
    key: await storeImage(sheet.key),
    detail: detail && {
      ...detail,
      keys: await Promise.all(detail.keys.map(storeImage)),
    },
  };
}

/** A playlist and its files share a `stream…` directory, which one signature opens. */
export function getStreamDirectory(
  { row, keyToken }: StageContext,
  name: string,
): string {
  return `${row.id}/stream-${keyToken}-${name}`;
}

/** Stores a fragmented MP4 and the playlist of its byte ranges. */
export async function storeFragmented(
  context: StageContext,
  outputFileName: string,
  {
    directory,
    fileName,
    playlistName,
  }: Record<'directory' | 'fileName' | 'playlistName', string>,
): Promise<StoredRendition> {
  const { header, entries } = await readFileRanges(
    join(context.scratchDirectory, outputFileName),
    readBytes => readFragmentRanges(readBytes, fileName),
  );
  return {
    ...(await storeOutput(context, outputFileName, `${directory}/${fileName}`)),
    playlistKey: await storeText(
      context,
      `${directory}/${playlistName}`,
      formatMediaPlaylist(header, entries),
    ),
  };
}

/** Muxes the tracks of `inputFileNames` by copy, and stores the result as `fileName`. */
export async function storeMuxedRendition(
  context: StageContext,
  inputFileNames: string[],
  fileName: string,
): Promise<StoredRendition> {
  const plan = getPlan(context);
  const { durationMs } = plan;
  const outputFileName = `muxed-${fileName}`;
  await runFfmpeg(
    context,
    planMux(inputFileNames, outputFileName, {
      durationMs,
      hasVideo: isVideoPlan(plan),
    }),
  );
  return isStoredFragmented(durationMs)
    ? storeFragmented(context, outputFileName, {
        directory: getStreamDirectory(context, parse(fileName).name),
        fileName,
        playlistName: 'index.m3u8',
      })
    : storeOutput(context, outputFileName, getPreviewKey(context, fileName));
}

/** Stores a complete, plain MP4. */
export function storeRendition(
  context: StageContext,
  fileName: string,
): Promise<StoredRendition> {
  return isStoredFragmented(getPlan(context).durationMs)
    ? storeMuxedRendition(context, [fileName], fileName)
    : storeOutput(context, fileName);
}
