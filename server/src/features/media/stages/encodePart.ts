import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import { runFfmpeg } from '../../../media/ffmpeg';
import { readFragmentFile } from '../../../media/fragments';
import { listSoundFileNames, planSound } from '../../../media/plans/audioPlans';
import {
  isEncodedInPieces,
  type VideoPlan,
} from '../../../media/plans/encodePlan';
import { TILES_FILE_NAME } from '../../../media/plans/scrubSheets';
import {
  listSoundRates,
  listVideoFormats,
} from '../../../media/plans/videoFormats';
import { hasTiles, planPiece } from '../../../media/plans/videoPlans';
import { isDecodingError } from '../../../media/previewErrors';
import {
  runMeteredEncode,
  SOUND_FACTS_FILE_NAME,
} from '../../../media/sound/soundFacts';
import { preparePictureFilters } from '../../../media/toneMapLut';
import { matchBuild } from '../buildRows';
import { getPartKey } from '../keys';
import { publishProgress, publishUnseekable } from '../publishMedia';
import { enqueueNextStages, listParts } from '../stageQueue';
import { mediaBuilds } from '../tables';
import { getPlan, type Stage, type StageContext } from './stageContext';
import { storeOutput } from './storeOutputs';

async function writeSoundFiles(
  context: StageContext,
  plan: VideoPlan,
): Promise<string[]> {
  const kilobitRates = listSoundRates(plan.source);
  const sound = await runMeteredEncode(context, plan.source, mixes =>
    planSound(plan, mixes, kilobitRates),
  );
  await writeFile(
    join(context.scratchDirectory, SOUND_FACTS_FILE_NAME),
    JSON.stringify(sound),
  );
  return [
    SOUND_FACTS_FILE_NAME,
    ...listSoundFileNames(kilobitRates, sound.programmes.length),
  ];
}

/** Resolves to the names of the files that it wrote. */
async function writePartFiles(
  context: StageContext,
  plan: VideoPlan,
  part: number,
): Promise<string[]> {
  const piece = plan.pieces[part];
  if (!piece) {
    return writeSoundFiles(context, plan);
  }
  const formats = listVideoFormats(plan.source.video);
  const features = await preparePictureFilters(context, plan.source);
  await runFfmpeg(context, planPiece(plan, piece, part, features));
  await readFragmentFile(
    join(context.scratchDirectory, formats[0].fileName),
    piece.frameCount,
  );
  return [
    ...formats.map(format => format.fileName),
    ...(hasTiles(plan, piece) ? [TILES_FILE_NAME] : []),
  ];
}

/** Queues the join if `part` is the last. Resolves to the stored fraction of the parts. */
function recordStoredPart(
  { services, build }: StageContext,
  partCount: number,
  part: number,
): Promise<number> {
  const { storedParts, state } = mediaBuilds;
  return services.db.transaction(async tx => {
    const [updated] = await tx
      .update(mediaBuilds)
      .set({ storedParts: sql`${storedParts} || ${part}::int` })
      .where(
        and(
          matchBuild(build),
          eq(state, 'encoding'),
          not(arrayContains(storedParts, [part])),
        ),
      )
      .returning();
    if (updated?.storedParts.length === partCount) {
      await enqueueNextStages(tx, updated);
    }
    return (updated?.storedParts.length ?? 0) / partCount;
  });
}

/** Encodes one piece of a long video's picture, or its whole sound. */
export const encodePart: Stage = async (context, { part = 0 }) => {
  const { services, build } = context;
  const plan = getPlan(context);
  if (!isEncodedInPieces(plan) || build.storedParts.includes(part)) {
    return null;
  }
  try {
    const fileNames = await writePartFiles(context, plan, part);
    await Promise.all(
      fileNames.map(fileName =>
        storeOutput(context, fileName, getPartKey(build, part, fileName)),
      ),
    );
  } catch (err) {
    if (!isDecodingError(err)) {
      throw err;
    }
    const { mediaId } = build;
    services.logger.warn({ err, mediaId, part }, 'media will be encoded whole');
    await publishUnseekable(services, build);
    return null;
  }
  const fraction = await recordStoredPart(
    context,
    listParts(plan).length,
    part,
  );
  await publishProgress(services, build, fraction);
  return null;
};
