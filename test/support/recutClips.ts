import { getClipPath, type ClipName } from '../../dev/demo/media/clips';
import { generateMedia } from './mediaFixtures';

function createExcerpt(
  name: ClipName,
  startSeconds: number,
  seconds: number,
  filter = 'scale=320:180',
) {
  return generateMedia('Spot.mp4', [
    ...['-i', getClipPath(name)],
    ...`-ss ${startSeconds} -t ${seconds} -vf ${filter} -preset veryfast -threads 1 -movflags +faststart`.split(
      ' ',
    ),
  ]);
}

/** At 24 frames a second: a 1 s opening, a 4 s lake, and 2 s of an ungraded shot. */
export function createFirstCut() {
  return createExcerpt('alpine-spot-v1', 3, 7);
}

/** The first cut without its opening, and with its last shot graded. */
export function createSecondCut() {
  return createExcerpt('alpine-spot-v2', 0, 6);
}

/** The centre of the first cut, at 9:16. */
export function createUprightCut() {
  return createExcerpt(
    'alpine-spot-v1',
    3,
    7,
    'scale=568:320,crop=180:320,setsar=1',
  );
}
