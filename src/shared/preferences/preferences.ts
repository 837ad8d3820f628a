import { z } from 'zod';
import { TIME_FORMATS } from '../../../domain/timeFormat';
import { TINT_NAMES } from '../theme/palette';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const APPEARANCE_PREFERENCE = {
  key: 'appearance',
  schema: z.enum(APPEARANCES).catch('system'),
};

export const TINT_PREFERENCE = {
  key: 'tint',
  schema: z.enum(TINT_NAMES).catch('blue'),
};

export const TIME_FORMAT_PREFERENCE = {
  key: 'timeFormat',
  schema: z.enum(TIME_FORMATS).catch('clock'),
};

export const WORKSPACE_PREFERENCE = {
  key: 'workspaceId',
  schema: z.string().nullable().catch(null),
};

export const FILTER_KEY_PREFIX = 'view/filter/';
export const CAPTION_KEY = 'player.captions';
export const VISIT_KEY_SUFFIX = '/visit';
