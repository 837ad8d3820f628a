import { z } from 'zod';
import { TIMELINE_RATES } from '../frames';
import { idSchema, timeZoneSchema } from './common';
import { generatedFileLinkSchema } from './downloads';
import { createExportRequestSchema } from './items';

export const NOTE_FORMATS = [
  'edl',
  'premiere',
  'fcpxml',
  'avid',
  'csv',
  'pdf',
] as const;
export type NoteFormat = (typeof NOTE_FORMATS)[number];

export const NOTE_SCOPES = ['all', 'open'] as const;
export type NoteScope = (typeof NOTE_SCOPES)[number];

/** An EDL numbers its events with three digits. */
export const MAX_EDL_EVENTS = 999;

/** The error code of a PDF whose pictures workers are still making. Repeat the request. */
export const PICTURES_PENDING_CODE = 'pictures_pending';

const scopeSchema = z.enum(NOTE_SCOPES).default('all');
/** `numbered` ends a pinned note's text with its pin's number, as a PDF always does. */
const pinsSchema = z.enum(['none', 'numbered']).optional();

export const noteOptionsSchema = z.object({
  format: z.enum(NOTE_FORMATS),
  /** Defaults to the newest version that the viewer sees. */
  versionId: idSchema.optional(),
  scope: scopeSchema,
  pins: pinsSchema,
  /** `open` adds the open notes of earlier versions, at their places in this one. */
  earlier: z.enum(['none', 'open']).optional(),
  /** The timecode of the first frame; defaults to the file's. */
  start: z.string().max(32, 'That start timecode is too long.').optional(),
  /** Defaults to drop-frame if the file or a semicolon in `start` says so. */
  counting: z.enum(['drop', 'non-drop']).optional(),
  /** Applies only to sound (default 24) and to a variable-rate clip (default as in the Player). */
  rate: z.enum(TIMELINE_RATES).optional(),
  /** Of the dates in a PDF. Defaults to UTC. */
  timeZone: timeZoneSchema.optional(),
});
export type NoteOptions = z.infer<typeof noteOptionsSchema>;
export type SelectionNoteOptions = Pick<NoteOptions, 'scope' | 'pins'>;

export const selectionNotesRequestSchema = createExportRequestSchema.extend({
  scope: scopeSchema,
  pins: pinsSchema,
});
export type SelectionNotesRequest = z.infer<typeof selectionNotesRequestSchema>;

export const selectionNotesLinkSchema = generatedFileLinkSchema.extend({
  /** The `baseExportId` for the next batch of a large selection. */
  id: idSchema,
});
export type SelectionNotesLink = z.infer<typeof selectionNotesLinkSchema>;
