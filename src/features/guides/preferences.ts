import { z } from 'zod';

export const DARKEN_PREFERENCE = {
  key: 'guides.darken',
  schema: z.boolean().catch(true),
};

export const SAFE_AREAS_PREFERENCE = {
  key: 'guides.safeAreas',
  schema: z.boolean().catch(false),
};

export const THIRDS_PREFERENCE = {
  key: 'guides.thirds',
  schema: z.boolean().catch(false),
};
