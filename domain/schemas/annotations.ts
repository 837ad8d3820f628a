import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_DRAWING_POINTS } from '../limits';
import { createTolerantList } from './tolerance';

export const DRAWING_TOOLS = ['pen', 'arrow', 'rectangle'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

const OUTSIDE_PICTURE_MESSAGE = 'A point must be inside the picture.';

/** A fraction of the upright picture's width or height, without letterbox. */
export const coordinateSchema = z
  .number()
  .min(0, OUTSIDE_PICTURE_MESSAGE)
  .max(1, OUTSIDE_PICTURE_MESSAGE);

const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);
export type Point = z.infer<typeof pointSchema>;

const strokeSchema = z
  .object({
    tool: z.enum(DRAWING_TOOLS),
    color: z.string().regex(/^#[\da-fA-F]{6}$/, 'Write a colour as #rrggbb.'),
    points: z.array(pointSchema).min(1, 'A stroke needs a point.'),
  })
  .refine(
    ({ tool, points }) => tool === 'pen' || points.length === 2,
    'An arrow or a rectangle has exactly two points.',
  );
export type Stroke = z.infer<typeof strokeSchema>;

export function countPoints(strokes: readonly Stroke[]): number {
  return sumBy(strokes, stroke => stroke.points.length);
}

export const annotationSchema = z
  .object({
    strokes: z.array(strokeSchema).min(1, 'A drawing needs a stroke.'),
  })
  .refine(
    ({ strokes }) => countPoints(strokes) <= MAX_DRAWING_POINTS,
    'A drawing can have up to 20,000 points.',
  );
export type Annotation = z.infer<typeof annotationSchema>;

export const postedAnnotationSchema = z.object({
  strokes: createTolerantList(strokeSchema, { tool: DRAWING_TOOLS }),
});
