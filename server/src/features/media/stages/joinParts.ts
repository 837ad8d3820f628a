import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runFfmpeg } from '../../../media/ffmpeg';
import { getParameterSets, splitFragment } from '../../../media/fragments';
import {
  getSoundFileName,
  listSoundFileNames,
} from '../../../media/plans/audioPlans';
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
  listSoundRates,
  listVideoFormats,
} from '../../../media/plans/videoFormats';
import { hasTiles } from '../../../media/plans/videoPlans';
import {
  describeSound,
  SOUND_FACTS_FILE_NAME,
  type SoundFacts,
} from '../../../media/sound/soundFacts';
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
  context: StageContext,
  { source }: VideoPlan,
): Promise<SoundFacts> {
  if (source.audioTracks.length === 0) {
    return describeSound(source);
  }
  const { services, build, scratchDirectory } = context;
  const sound: SoundFacts = JSON.parse(
    String(await readPieceFile(context, SOUND_PART, SOUND_FACTS_FILE_NAME)),
  );
  const fileNames = listSoundFileNames(
    listSoundRates(source),
    sound.programmes.length,
  );
  await Promise.all(
    fileNames.map(async fileName =>
      writeFile(
        join(scratchDirectory, fileName),
        await services.storage.readObject(
          getPartKey(build, SOUND_PART, fileName),
        ),
      ),
    ),
  );
  return sound;
}

/** Joins the stored parts into the renditions, by copy. */
export const joinParts: Stage = async context => {
  const plan = getPlan(context);
  if (!isEncodedInPieces(plan)) {
    return null;
  }
  const [joinResults, sound] = await Promise.all([
    Promise.all(
      listVideoFormats(plan.source.video).map(({ fileName }) =>
        joinPicture(context, plan, fileName),
      ),
    ),
    fetchSound(context, plan),
    joinTiles(context, plan),
  ]);
  if (joinResults.includes(false)) {
    await publishUnseekable(context.services, context.build);
    return null;
  }
  return finishVideo(context, plan, sound, ({ fileName, audioKilobitRate }) =>
    storeMuxedRendition(
      context,
      sound.programmes.length > 0
        ? [fileName, getSoundFileName(audioKilobitRate)]
        : [fileName],
      fileName,
    ),
  );
};
