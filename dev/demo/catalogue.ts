import { range } from 'es-toolkit';
import type { Status } from '../../domain/schemas/assets';
import type { ClipName } from './media/clips';
import type { Scene } from './media/landscape';

export type DemoSource =
  | { kind: 'clip'; clip: ClipName }
  | { kind: 'still'; seed: number; scene: Partial<Scene> }
  | { kind: 'storyboard'; seed: number; pageCount: number }
  | { kind: 'sound'; seed: number; durationSeconds: number };

export const SHOT_TYPES = ['Wide', 'Aerial', 'Detail'] as const;

export interface DemoFields {
  status?: Status;
  rating?: number;
  tags?: string[];
  scene?: number;
  shotType?: (typeof SHOT_TYPES)[number];
  location?: string;
  dueInDays?: number;
  owner?: 'admin' | 'member';
}

interface DemoAsset {
  /** Folder names and the asset's name, joined by "/". */
  path: string;
  /** Oldest first. */
  versions: DemoSource[];
  fields: DemoFields;
}

export interface DemoProject {
  name: string;
  hasReviewer: boolean;
  /** Only the admin sees it. */
  isPrivate?: boolean;
  assets: DemoAsset[];
}

const PHOTO = { width: 1800, height: 1200 };
const POSTER = { width: 1080, height: 1620 };
const BILLBOARD = { width: 2700, height: 900 };
const SQUARE = { width: 1200, height: 1200 };

function defineClip(
  path: string,
  clips: ClipName[],
  fields: DemoFields,
): DemoAsset {
  return {
    path,
    fields,
    versions: clips.map(clip => ({ kind: 'clip', clip })),
  };
}

function defineStill(
  path: string,
  seed: number,
  scene: Partial<Scene>,
  fields: DemoFields = {},
): DemoAsset {
  return { path, fields, versions: [{ kind: 'still', seed, scene }] };
}

function defineSound(
  path: string,
  durationSeconds: number,
  fields: DemoFields,
): DemoAsset {
  const seed = durationSeconds;
  return { path, fields, versions: [{ kind: 'sound', seed, durationSeconds }] };
}

const CONTACT_SHEET_FIELDS: DemoFields[] = [
  { status: 'approved', rating: 4, tags: ['selects'], location: 'North ridge' },
  { status: 'needs_review', rating: 3, location: 'Upper lake' },
  {},
  { status: 'approved', rating: 5, tags: ['selects', 'print'] },
  { status: 'rejected', rating: 1 },
  { status: 'in_progress', rating: 3, tags: ['retouch'], owner: 'member' },
];

function defineContactSheet(pathPrefix: string, seeds: number[]): DemoAsset[] {
  return seeds.map((seed, index) =>
    defineStill(
      `${pathPrefix}${index + 1}.jpg`,
      seed,
      index % 5 === 3 ? POSTER : PHOTO,
      CONTACT_SHEET_FIELDS[index % CONTACT_SHEET_FIELDS.length],
    ),
  );
}

// prettier-ignore
export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Alpine spot',
    hasReviewer: true,
    assets: [
      defineClip('Alpine spot.mp4', ['alpine-spot-v1'], { status: 'needs_review', rating: 4, tags: ['hero'], dueInDays: 2, owner: 'member' }),
      defineClip('Ridge sunrise.mp4', ['ridge-sunrise'], { status: 'needs_review', rating: 4, tags: ['hero'], scene: 1, shotType: 'Wide', location: 'North ridge', dueInDays: 3, owner: 'member' }),
      defineClip('Golden hour.mp4', ['golden-hour-ungraded', 'golden-hour'], { status: 'approved', rating: 5, tags: ['hero', 'graded'], scene: 5, shotType: 'Wide', owner: 'member' }),
      defineClip('Footage/Day 1/Lake wide.mp4', ['lake-wide'], { status: 'needs_review', rating: 3, scene: 3, shotType: 'Wide', location: 'Upper lake', dueInDays: 1 }),
      defineClip('Footage/Day 1/Forest edge.mp4', ['forest-edge'], { status: 'approved', rating: 4, tags: ['b-roll'], scene: 2, shotType: 'Detail' }),
      defineClip('Footage/Day 2/Dusk pan.mp4', ['dusk-pan'], { status: 'in_progress', tags: ['b-roll'], scene: 4, shotType: 'Wide', dueInDays: 4 }),
      defineClip('Footage/Day 2/Glacier drone.mp4', ['glacier-drone'], { status: 'needs_review', rating: 5, tags: ['aerial'], scene: 7, shotType: 'Aerial', owner: 'admin' }),
      defineSound('Sound/Music bed.wav', 30, { status: 'needs_review', rating: 4, tags: ['music'] }),
      defineSound('Sound/End sting.wav', 6, { status: 'approved', tags: ['music'] }),
      ...defineContactSheet('Stills/Shot ', range(12, 24)),
      {
        path: 'Billboard.jpg',
        versions: [BILLBOARD, { ...BILLBOARD, logoSize: 0.3 }].map(scene => ({ kind: 'still', seed: 57, scene })),
        fields: { status: 'in_progress', tags: ['print'], dueInDays: 9 },
      },
      {
        path: 'Storyboard.pdf',
        versions: [{ kind: 'storyboard', seed: 6, pageCount: 6 }],
        fields: { status: 'needs_review', rating: 4, dueInDays: 1 },
      },
      defineStill('Key art.jpg', 36, PHOTO, { status: 'needs_review', rating: 5, tags: ['hero', 'print'], dueInDays: 3, owner: 'admin' }),
    ],
  },
  {
    name: 'Northern lights documentary',
    hasReviewer: false,
    assets: [
      ...defineContactSheet('Location scout/Scout ', [22, 30, 39, 46, 47, 54, 58, 69]),
      defineSound('Theme sketch.wav', 21, { status: 'in_progress', tags: ['music'] }),
      defineClip('Night sky.mp4', ['night-sky'], { status: 'needs_review', rating: 4, scene: 1, shotType: 'Wide', dueInDays: 12 }),
      defineStill('Title card.jpg', 82, PHOTO, { status: 'in_progress', owner: 'admin' }),
    ],
  },
  {
    name: 'Desert social campaign',
    hasReviewer: true,
    assets: [
      defineStill('Posters/Poster ember.jpg', 8, POSTER, { status: 'approved', rating: 5, tags: ['print'] }),
      defineStill('Posters/Poster gold.jpg', 28, POSTER, { status: 'needs_review', tags: ['print'] }),
      defineStill('Posters/Poster dusk.jpg', 38, POSTER, { status: 'rejected', rating: 2, tags: ['print'] }),
      defineClip('Story dunes.mp4', ['dunes-portrait'], { status: 'needs_review', rating: 4, tags: ['social'], dueInDays: 2, owner: 'member' }),
      defineClip('Story oasis.mp4', ['lake-portrait'], { status: 'approved', rating: 5, tags: ['social'] }),
      defineStill('Feed night.jpg', 18, SQUARE, { status: 'in_progress', tags: ['social'] }),
      defineStill('Feed noon.jpg', 43, SQUARE, { status: 'needs_review', rating: 3, tags: ['social'] }),
    ],
  },
  {
    name: 'Unannounced trailer',
    hasReviewer: false,
    isPrivate: true,
    assets: [
      defineStill('Teaser poster.jpg', 48, POSTER, { status: 'in_progress', tags: ['print'], owner: 'admin' }),
      defineStill('Opening frame.jpg', 62, PHOTO, { status: 'needs_review', rating: 4 }),
    ],
  },
];
