import { dirname } from 'node:path/posix';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { STREAM_INDEX_FILE_NAME } from '../../../media/plans/streamPlans';
import {
  listRenditionTracks,
  type RenditionPlan,
} from '../../../media/watermark/renditionPlan';
import {
  watermarkSchema,
  type Watermark,
} from '../../../media/watermark/watermark';
import { enqueueJobOnce, type JobSignature } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import {
  waitUntilStored,
  type FileRequest,
  type OnDemandFile,
  type OnDemandStream,
} from '../stream/onDemandFiles';
import { getMarkedKey } from './markedCopies';

/** A file of a stream. Without a watermark it holds no picture, and all viewers share it. */
export interface MarkedStreamFile {
  mediaKey: string;
  watermark?: Watermark;
}

export const ENCODE_MARKED_FILE_JOB: JobSignature<MarkedStreamFile> = {
  name: 'encode_marked_file',
  payloadSchema: z.object({
    mediaKey: z.string(),
    watermark: watermarkSchema.optional(),
  }),
};

/** It is the key of the file's job too. */
export function getStorageKey({
  mediaKey,
  watermark,
}: MarkedStreamFile): string {
  return watermark ? getMarkedKey(mediaKey, watermark) : mediaKey;
}

export function describeMarkedFile(
  { db }: Services,
  file: MarkedStreamFile,
): OnDemandFile {
  const [mediaId = ''] = file.mediaKey.split('/');
  const key = getStorageKey(file);
  return {
    mediaId,
    storageKey: key,
    jobKey: key,
    enqueueJob: priority =>
      enqueueJobOnce(db, ENCODE_MARKED_FILE_JOB, file, { key, priority }),
  };
}

export function getPlanKey(directory: string): string {
  return `${directory}/plan.json`;
}

export async function loadRenditionPlan(
  { storage }: Services,
  directory: string,
): Promise<RenditionPlan> {
  const body = await storage.readObject(getPlanKey(directory));
  return (await json(body)) as RenditionPlan;
}

/** The stream of a stored rendition. Its first viewer waits for a worker to plan it. */
export async function requestRenditionStream(
  request: FileRequest,
  mediaKey: string,
): Promise<OnDemandStream> {
  const { services, loadCached } = request;
  const directory = dirname(mediaKey);
  // One job stores the plan and all the playlists.
  const indexFile = describeMarkedFile(services, {
    mediaKey: `${directory}/${STREAM_INDEX_FILE_NAME}`,
  });
  await waitUntilStored(request, {
    ...indexFile,
    storageKey: getPlanKey(directory),
  });
  return {
    tracks: await loadCached(`streamTracks ${directory}`, async () =>
      listRenditionTracks(await loadRenditionPlan(services, directory)),
    ),
    describeFile: (fileName, { type }) => {
      const key = `${directory}/${fileName}`;
      return type === 'playlists'
        ? { ...indexFile, storageKey: key }
        : describeMarkedFile(services, { mediaKey: key });
    },
  };
}
