import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runFfmpeg } from '../../../media/ffmpeg';
import { getParameterSets, splitFragment } from '../../../media/fragments';
import { getSoundFileName } from '../../../media/plans/audioPlans';
import {
  isEncodedInPieces,
  type VideoPlan,
} from '../../../media/plans/encodePlan';
import {
  planJoinedSheets,
  planScrubSheet,
  TILES_FILE_NAME,
} from '../../../media/plans/scrubSheets';
import {
  hasTiles,
  listSoundRates,
  listVideoFormats,
} from '../../../media/plans/videoPlans';
import { getPartKey } from '../keys';
import { publishUnseekable } from '../publishMedia';
import { SOUND_PART } from '../stageQueue';
import { finishVideo } from './finishVideo';
import { getPlan, type Stage, type StageContext } from './stageContext';
import { storeMuxedRendition } from './storeOutputs';

async function readPieceFile(
  { services, build, signal }: StageContext,
  part: number,
  fileName: string,
): Promise<Buffer> {
  signal.throwIfAborted();
  const key = getPartKey(build, part, fileName);
  return Buffer.concat(
    await (await services.storage.readObject(key)).toArray(),
  );
}

/** Resolves to false if the pieces cannot share one header, as when workers' encoders differ. */
async function joinPicture(
  context: StageContext,
  { pieces }: VideoPlan,
  fileName: string,
): Promise<boolean> {
  const parameterSets = new Set<string>();
  for (const part of pieces.keys()) {
    const bytes = await readPieceFile(context, part, fileName);
    const { header, body } = splitFragment(bytes);
    parameterSets.add(getParameterSets(header));
    await appendFile(
      join(context.scratchDirectory, fileName),
      part === 0 ? bytes : body,
    );
  }
  return parameterSets.size === 1;
}

async function joinTiles(
  context: StageContext,
  plan: VideoPlan,
): Promise<void> {
  for (const [part, piece] of plan.pieces.entries()) {
    if (hasTiles(plan, piece)) {
      await appendFile(
        join(context.scratchDirectory, TILES_FILE_NAME),
        await readPieceFile(context, part, TILES_FILE_NAME),
      );
    }
  }
  await runFfmpeg(context, planJoinedSheets(planScrubSheet(plan)));
}

async function fetchSound(
  { services, build, scratchDirectory }: StageContext,
  fileName: string,
): Promise<void> {
  await writeFile(
    join(scratchDirectory, fileName),
    await services.storage.readObject(getPartKey(build, SOUND_PART, fileName)),
  );
}

/** Joins the stored parts into the renditions, by copy. */
export const joinParts: Stage = async context => {
  const plan = getPlan(context);
  if (!isEncodedInPieces(plan)) {
    return null;
  }
  const soundFileNames = listSoundRates(plan.source).map(getSoundFileName);
  const [joinResults] = await Promise.all([
    Promise.all(
      listVideoFormats(plan.source.video).map(({ fileName }) =>
        joinPicture(context, plan, fileName),
      ),
    ),
    joinTiles(context, plan),
    ...soundFileNames.map(fileName => fetchSound(context, fileName)),
  ]);
  if (joinResults.includes(false)) {
    await publishUnseekable(context.services, context.build);
    return null;
  }
  return finishVideo(context, plan, ({ fileName, audioKilobitRate }) =>
    storeMuxedRendition(
      context,
      soundFileNames.length > 0
        ? [fileName, getSoundFileName(audioKilobitRate)]
        : [fileName],
      fileName,
    ),
  );
};
