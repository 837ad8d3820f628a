import {
  MAX_CAPTION_BYTES,
  MAX_CUE_LENGTH,
  MAX_CUES,
  MEGABYTE,
} from '../../../../domain/limits';
import { truncateCharacters } from '../../../../domain/text';

const MAX_EXCERPT_LENGTH = 40;
const TIMING_EXAMPLE = '00:00:01,000 --> 00:00:03,500';

/** Why a caption file cannot be parsed, in words for the user. */
export const CAPTION_ERRORS = {
  tooLarge: `A caption file can be up to ${MAX_CAPTION_BYTES / MEGABYTE} MB.`,
  tooManyCues: `A caption file can have up to ${MAX_CUES.toLocaleString('en')} captions.`,
  noCues: `This file has no captions. Each needs times such as ${TIMING_EXAMPLE}, with its text below.`,
  encoding: (lineNumber: number): string =>
    `Line ${lineNumber} has characters that can't be read. Open the file in a text editor, choose Save As with the UTF-8 encoding, and upload it again.`,
  timing: (lineNumber: number, line: string): string =>
    `Line ${lineNumber} should have times such as ${TIMING_EXAMPLE}, but has “${truncateCharacters(line.slice(0, 4 * MAX_EXCERPT_LENGTH), MAX_EXCERPT_LENGTH)}”.`,
  reversedTiming: (lineNumber: number): string =>
    `The caption on line ${lineNumber} ends before it starts.`,
  cueTooLong: (lineNumber: number): string =>
    `The caption on line ${lineNumber} has more than ${MAX_CUE_LENGTH.toLocaleString('en')} characters.`,
};

/** `message` is one of CAPTION_ERRORS. */
export class CaptionError extends Error {}
