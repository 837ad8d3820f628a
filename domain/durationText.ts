import { z } from 'zod';
import { simplifyTypography } from './text';

/** Parses `90`, `1:30` or `1:02:03` as seconds. Blank text is null. */
export const durationTextSchema = z
  .string()
  .overwrite(text => simplifyTypography(text).trim())
  .regex(
    /^(\d{1,6}(:[0-5]\d){0,2})?$/,
    'Enter seconds, or minutes and seconds, such as 90 or 1:30.',
  )
  .transform(text =>
    text === ''
      ? null
      : text.split(':').reduce((total, part) => total * 60 + Number(part), 0),
  );
