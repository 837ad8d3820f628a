import { range } from 'es-toolkit';
import type { Point, Stroke } from '../../domain/schemas/annotations';
import type { CreateCommentRequest } from '../../domain/schemas/comments';
import type { WorkspaceRole } from '../../domain/schemas/projects';
import { CLIPS } from './media/clips';
import { getSunPosition } from './media/landscape';
import { getPanelCenter } from './media/renderStoryboard';

const PEN_COLOR = '#ffd23f';

export interface DemoComment extends Pick<
  CreateCommentRequest,
  | 'text'
  | 'timecodeMs'
  | 'endTimecodeMs'
  | 'page'
  | 'audience'
  | 'anchor'
  | 'annotation'
> {
  author: WorkspaceRole;
  isResolved?: boolean;
  replies?: DemoComment[];
}

/** An overlapping loop, as drawn by hand. */
function drawLoop({ x, y }: { x: number; y: number }): Stroke {
  const points = range(56).map((step): Point => {
    const angle = step / 8 - 2;
    const radius = 0.085 + step * 0.0003;
    return [x + radius * Math.cos(angle), y + 1.55 * radius * Math.sin(angle)];
  });
  return { tool: 'pen', color: PEN_COLOR, points };
}

function drawShape(tool: Stroke['tool'], start: Point, end: Point): Stroke {
  return { tool, color: PEN_COLOR, points: [start, end] };
}

export const THREADS_BY_ASSET_NAME: Record<string, DemoComment[]> = {
  'Storyboard.pdf': [
    {
      author: 'admin',
      page: 2,
      anchor: getPanelCenter(2),
      text: 'Can the drone come in lower?',
    },
    { author: 'member', page: 4, text: 'We have no permit for the lake.' },
  ],
  'Alpine spot.mp4': [
    {
      author: 'reviewer',
      timecodeMs: 10_000,
      text: 'The sun needs more glow.',
      annotation: {
        strokes: [
          drawLoop(getSunPosition(CLIPS['golden-hour'][0].scene.seed, 2)),
        ],
      },
    },
    {
      author: 'admin',
      timecodeMs: 19_250,
      endTimecodeMs: 21_500,
      text: 'Try a calmer melody under the forest.',
      isResolved: true,
    },
  ],
  'Ridge sunrise.mp4': [
    {
      author: 'admin',
      timecodeMs: 4000,
      text: 'Open two beats later, on the light.',
      replies: [
        { author: 'member', text: 'That leaves us 12 frames short. OK?' },
        { author: 'admin', text: 'Yes, give them to the end card.' },
      ],
    },
    {
      author: 'member',
      timecodeMs: 12_000,
      text: 'Flare pulls the eye off the ridge. Can we soften it? 🙏',
      annotation: {
        strokes: [
          drawLoop(getSunPosition(CLIPS['ridge-sunrise'][0].scene.seed, 12)),
          drawShape('arrow', [0.7, 0.14], [0.53, 0.25]),
        ],
      },
    },
    {
      author: 'member',
      timecodeMs: 23_000,
      endTimecodeMs: 29_000,
      audience: 'team',
      text: 'Music swells too early here.',
    },
    {
      author: 'reviewer',
      timecodeMs: 36_000,
      anchor: { x: 0.78, y: 0.3 },
      text: '@Jo Ortiz the logo could sit here, clear of the sun.',
      replies: [
        { author: 'admin', text: 'Agreed, adding it in the next cut.' },
      ],
    },
    {
      author: 'admin',
      timecodeMs: 44_000,
      text: 'Hold the last frame a second longer.',
      isResolved: true,
    },
  ],
  'Golden hour.mp4': [
    {
      author: 'reviewer',
      timecodeMs: 2000,
      text: 'The warmer grade is exactly it. ✨',
    },
  ],
  'Lake wide.mp4': [
    {
      author: 'admin',
      timecodeMs: 3000,
      anchor: { x: 0.52, y: 0.68, w: 0.24, h: 0.2 },
      text: 'Keep this reflection in the 9:16 crop.',
    },
    {
      author: 'member',
      text: 'Delivery sizes are at https://example.com/alpine/delivery',
    },
  ],
  'Glacier drone.mp4': [
    { author: 'admin', timecodeMs: 5000, text: 'Best take of the day.' },
  ],
  'Music bed.wav': [
    { author: 'reviewer', text: 'Lovely. Could it end on a held note?' },
  ],
  'Key art.jpg': [
    {
      author: 'reviewer',
      anchor: { x: 0.24, y: 0.62 },
      text: 'A little more contrast on the far ridge, please.',
      replies: [{ author: 'admin', text: '@Mika Kim can you take this one?' }],
    },
    {
      author: 'member',
      text: 'The headline goes here.',
      annotation: {
        strokes: [drawShape('rectangle', [0.08, 0.07], [0.6, 0.2])],
      },
    },
  ],
  'Poster dusk.jpg': [
    { author: 'reviewer', text: 'Too close to last year’s colours.' },
  ],
};
