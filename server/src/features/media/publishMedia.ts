import { and, eq, lt, ne, or, sql } from 'drizzle-orm';
import { difference, round, sortBy, union, unionBy } from 'es-toolkit';
import {
  EMPTY_PREVIEWS,
  RENDITION_LABELS,
  type MediaPreviews,
  type Rendition,
  type RenditionLabel,
} from '../../../../domain/schemas/media';
import { isEncodedInPieces } from '../../media/plans/encodePlan';
import type { Services } from '../../platform/services';
import { comparisons } from '../comparisons/tables';
import { writeMedia } from './announceMedia';
import { matchBuild, type MediaBuild } from './buildRows';
import { enqueuePosterJob } from './chosenPoster';
import { listPreviewKeys } from './keys';
import { enqueueNextStages } from './stageQueue';
import {
  media,
  mediaBuilds,
  type BuildRef,
  type BuildRow,
  type MediaFacts,
  type MediaRow,
} from './tables';

const MIN_PROGRESS_INTERVAL_MS = 3000;
// The rest is for joining and storing.
const MAX_PROGRESS = 0.98;

export interface MediaChange
  extends
    Omit<MediaFacts, 'previews'>,
    Partial<Pick<MediaRow, 'previewError'>>,
    Partial<Pick<BuildRow, 'plan'>> {
  previews?: Partial<MediaPreviews>;
  /** Each replaces the rendition with its label. */
  addedRenditions?: Rendition[];
  /** The stages of this state are queued in the transaction that saves the change. */
  state?: BuildRow['state'];
}

interface BuildUpdate {
  row: Partial<MediaRow>;
  build: Partial<BuildRow>;
}

function omitRenditions(
  previews: MediaPreviews,
  labels: RenditionLabel[],
): MediaPreviews {
  const filterRenditions = <Owner extends { renditions: Rendition[] }>(
    owner: Owner,
  ): Owner => ({
    ...owner,
    renditions: owner.renditions.filter(({ label }) => !labels.includes(label)),
  });
  return {
    ...filterRenditions(previews),
    programmes: previews.programmes?.map(filterRenditions),
  };
}

export function hasEncodedRendition({ previews }: MediaRow): boolean {
  return omitRenditions(previews, ['original', 'stream']).renditions.length > 0;
}

function mergeFacts(
  facts: MediaFacts | null,
  { previews: changedPreviews, addedRenditions = [], ...columns }: MediaChange,
): MediaFacts {
  const previews = {
    ...EMPTY_PREVIEWS,
    ...facts?.previews,
    ...changedPreviews,
  };
  previews.renditions = sortBy(
    unionBy(addedRenditions, previews.renditions, entry => entry.label),
    [entry => RENDITION_LABELS.indexOf(entry.label)],
  );
  return { ...facts, ...columns, previews };
}

/** The columns that follow from replacing the row's previews. */
function derivePreviewColumns(
  row: MediaRow,
  previews: MediaPreviews,
): Partial<MediaRow> {
  const [small, medium = small] = previews.thumbnails;
  // A retired key is served to every viewer, and the original is not for every viewer.
  const previousKeys = listPreviewKeys(
    omitRenditions(row.previews, ['original']),
  );
  return {
    thumbKey: medium?.key ?? null,
    retiredKeys: union(
      row.retiredKeys,
      difference(previousKeys, listPreviewKeys(previews)),
    ),
  };
}

/** Saves and announces the result of `getUpdate`, unless the build has ended or been replaced. */
function updateBuild(
  services: Services,
  buildRef: BuildRef,
  getUpdate: (current: MediaBuild) => BuildUpdate,
): Promise<void> {
  const { mediaId } = buildRef;
  const event = 'upload.processed';
  return writeMedia(services, { mediaId, event }, async ({ tx, now }) => {
    const isMedia = eq(media.id, mediaId);
    // The media's row lock guards its build too.
    const [row] = await tx
      .select()
      .from(media)
      .where(isMedia)
      .for('no key update');
    const [build] = await tx
      .select()
      .from(mediaBuilds)
      .where(and(matchBuild(buildRef), ne(mediaBuilds.state, 'ended')));
    if (!row || !build) {
      return;
    }
    const update = getUpdate({ row, build });
    await tx
      .update(media)
      .set({
        ...update.row,
        ...derivePreviewColumns(row, update.row.previews ?? row.previews),
      })
      .where(isMedia);
    await tx
      .update(mediaBuilds)
      .set({ ...update.build, progressPublishedAt: now })
      .where(matchBuild(buildRef));
    if (update.build.state === 'ended') {
      // They describe the frames and the sound of the renditions that this build replaces.
      await tx
        .delete(comparisons)
        .where(
          or(
            eq(comparisons.fromMediaId, mediaId),
            eq(comparisons.toMediaId, mediaId),
          ),
        );
      await enqueuePosterJob(tx, mediaId);
    }
    if (update.build.state) {
      await enqueueNextStages(tx, { ...build, ...update.build });
    }
  });
}

/** Adds `change` to the build. Media that already plays keeps its previews until the build ends. */
export function publishMedia(
  services: Services,
  buildRef: BuildRef,
  { state, plan, previewError = null, ...facts }: MediaChange,
): Promise<void> {
  return updateBuild(services, buildRef, ({ row, build }) => {
    const draft = mergeFacts(build.draft, facts);
    const keepsPreviews = state !== 'ended' && hasEncodedRendition(row);
    const getVisibleFacts = (): Partial<MediaFacts> => {
      if (state === 'ended') {
        return {
          ...draft,
          previews: omitRenditions(draft.previews, ['stream']),
        };
      }
      return keepsPreviews ? {} : mergeFacts({ previews: row.previews }, facts);
    };
    return {
      row: {
        ...getVisibleFacts(),
        previewError: keepsPreviews ? null : previewError,
        processing: state !== 'ended' && state !== 'awaitingFfmpeg',
        progress: state === 'encoding' ? (row.progress ?? 0) : null,
      },
      build: {
        // Only the probe can tell whether players show the original correctly.
        draft: state === 'awaitingFfmpeg' ? null : draft,
        ...(state && { state }),
        ...(plan && { plan }),
      },
    };
  });
}

/** Ends processing. `previewError` is shown only if no encoded rendition plays. */
export function publishFailure(
  services: Services,
  buildRef: BuildRef,
  { previewError, canRetry }: { previewError: string; canRetry: boolean },
): Promise<void> {
  return updateBuild(services, buildRef, ({ row }) => ({
    row: {
      processing: false,
      progress: null,
      previewError: hasEncodedRendition(row) ? null : previewError,
      previews: omitRenditions(row.previews, canRetry ? [] : ['stream']),
    },
    build: canRetry ? {} : { state: 'ended' },
  }));
}

/** Withdraws the stream of a file whose parts do not decode exactly, and encodes it in one run. */
export function publishUnseekable(
  services: Services,
  buildRef: BuildRef,
): Promise<void> {
  return updateBuild(services, buildRef, ({ row, build: { plan, state } }) => ({
    row: { previews: omitRenditions(row.previews, ['stream']) },
    build: {
      plan: plan && { ...plan, isSeekable: false },
      ...(plan && isEncodedInPieces(plan) && { state }),
    },
  }));
}

/** Does nothing if progress was published recently, or has not grown by a percent. */
export async function publishProgress(
  services: Services,
  buildRef: BuildRef,
  encodedFraction: number,
): Promise<void> {
  const { mediaId } = buildRef;
  const now = services.clock.now();
  const progress = round(Math.min(1, encodedFraction) * MAX_PROGRESS, 2);
  const isBehind = and(
    eq(media.id, mediaId),
    lt(media.progress, sql`${progress}::real`),
  );
  const { rowCount } = await services.db
    .update(mediaBuilds)
    .set({ progressPublishedAt: now })
    .from(media)
    .where(
      and(
        matchBuild(buildRef),
        isBehind,
        lt(
          mediaBuilds.progressPublishedAt,
          new Date(now.getTime() - MIN_PROGRESS_INTERVAL_MS),
        ),
      ),
    );
  if (rowCount) {
    const event = 'upload.progressed';
    await writeMedia(services, { mediaId, event }, async ({ tx }) => {
      await tx.update(media).set({ progress }).where(isBehind);
    });
  }
}
