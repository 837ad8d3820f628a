import { splitExtension } from '../../../../domain/names';
import {
  buildNoteTimeline,
  overrideTimecode,
} from '../../../../domain/noteTimeline';
import type { Version } from '../../../../domain/schemas/assets';
import type { FrameTiming } from '../../../../domain/schemas/media';
import {
  MAX_EDL_EVENTS,
  type NoteOptions,
} from '../../../../domain/schemas/notes';
import {
  findVersion,
  getVersionName,
  listEarlierVersions,
} from '../../../../domain/versions';
import { hasVersionNumber } from '../../../../domain/versionNames';
import { matchAnyId } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import type { GeneratedFile } from '../../platform/http/fileReplies';
import type { Services } from '../../platform/services';
import {
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import { comments } from '../comments/tables';
import { carryOverNotes } from './earlierNotes';
import { listExportedComments } from './exportedComments';
import { AVID_FORMAT } from './formats/avid';
import { streamCsv } from './formats/csv';
import { EDL_FORMAT } from './formats/edl';
import { FCPXML_FORMAT } from './formats/fcpxml';
import { PREMIERE_FORMAT } from './formats/premiere';
import { buildMarkers } from './markers';
import { describeNotesFile } from './notesFile';
import { buildNoteThreads, type Note } from './noteThreads';
import { prepareNotesPdf } from './pdf/notesPdf';
import { streamMarkers } from './streamMarkers';

const MARKER_FORMATS = {
  edl: EDL_FORMAT,
  premiere: PREMIERE_FORMAT,
  fcpxml: FCPXML_FORMAT,
  avid: AVID_FORMAT,
};

/** A sequence needs a picture size, even for sound. */
const DEFAULT_PICTURE_SIZE = { width: 1920, height: 1080 };

function resolveTimeline(
  version: Version,
  options: NoteOptions,
): FrameTiming | null {
  const fileTimeline = buildNoteTimeline(version, options.rate);
  if (!fileTimeline) {
    return null;
  }
  const result = overrideTimecode(fileTimeline, options);
  if (result.error !== undefined) {
    throw createInvalidInputError(result.error);
  }
  return result.timeline;
}

function createNoTimelineError({ kind, processing }: Version): HttpError {
  return new HttpError(
    409,
    'no_timeline',
    processing && kind !== 'image'
      ? 'This file is still processing. Try again in a moment.'
      : 'This file has no timeline for markers. Export its notes as CSV or PDF.',
  );
}

async function listNotes(
  services: Services,
  access: ProjectAccess,
  version: Version,
  earlierVersions: Version[],
  { format, pins }: NoteOptions,
): Promise<Note[]> {
  const versionIds = [version, ...earlierVersions].map(
    ({ versionId }) => versionId,
  );
  const notes = await listExportedComments(
    services.db,
    access,
    matchAnyId(comments.versionId, versionIds),
    format === 'pdf' ? 'numbered' : pins,
  );
  const carriedNotes = await Promise.all(
    earlierVersions.map(from =>
      carryOverNotes(services, access.viewer, notes, { from, to: version }),
    ),
  );
  return [
    ...notes.filter(({ versionId }) => versionId === version.versionId),
    ...carriedNotes.flat(),
  ];
}

/** The threads that `viewer` may read on one version of an asset, as a file. */
export async function exportVersionNotes(
  services: Services,
  viewer: Viewer,
  assetId: string,
  options: NoteOptions,
): Promise<GeneratedFile> {
  const { db } = services;
  const projectId = await getAssetProjectId(db, assetId);
  const access = await requireProjectAccess(db, viewer, projectId);
  const asset = await getAssetRecord(db, access, assetId);
  const version = findVersion(asset, options.versionId);
  if (!version) {
    throw createNotFoundError('version');
  }
  const { versionNumber, width, height } = version;
  const { format, scope } = options;
  const timeline = resolveTimeline(version, options);
  const earlierVersions =
    options.earlier === 'open' ? listEarlierVersions(asset, version) : [];
  const threads = buildNoteThreads(
    await listNotes(services, access, version, earlierVersions, options),
    scope,
  );
  const filePath = getVersionName(asset, version);
  const { stem } = splitExtension(filePath);
  const versionSuffix = hasVersionNumber(filePath, versionNumber)
    ? ''
    : ` v${versionNumber}`;
  const title = stem + versionSuffix;
  const file = describeNotesFile(stem, format, versionSuffix);

  const section = { filePath, versionNumber, timeline, threads };
  if (format === 'csv') {
    return { ...file, content: streamCsv(db, access, [section]) };
  }
  if (format === 'pdf') {
    const content = await prepareNotesPdf(
      services,
      access,
      [version, ...earlierVersions],
      { ...section, timeZone: options.timeZone ?? 'UTC' },
    );
    return { ...file, content };
  }
  if (!timeline) {
    throw createNoTimelineError(version);
  }
  const markers = buildMarkers(threads, timeline);
  const pictureSize =
    width && height ? { width, height } : DEFAULT_PICTURE_SIZE;
  return {
    ...file,
    content: streamMarkers(db, access, MARKER_FORMATS[format], {
      title,
      timeline,
      pictureSize,
      markers,
    }),
    warning:
      format === 'edl' && markers.length > MAX_EDL_EVENTS
        ? `This EDL has ${markers.length} events. Some programs read only ${MAX_EDL_EVENTS}.`
        : undefined,
  };
}
