import { z } from 'zod';

const ASPECT_RATIO_MESSAGE = "A frame's aspect ratio must be from 0.1 to 10.";
const POSITION_MESSAGE = "A frame's position must be from 0 to 1.";

/** A frame guide: the largest rectangle of `aspectRatio` inside the upright picture. */
export const cropSchema = z.object({
  /** Width divided by height. */
  aspectRatio: z
    .number()
    .min(0.1, ASPECT_RATIO_MESSAGE)
    .max(10, ASPECT_RATIO_MESSAGE),
  /** From 0, at the picture's left or top, to 1, at its right or bottom. */
  position: z.number().min(0, POSITION_MESSAGE).max(1, POSITION_MESSAGE),
});
export type Crop = z.infer<typeof cropSchema>;
