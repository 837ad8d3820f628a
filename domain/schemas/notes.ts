import { z } from 'zod';
import { idSchema } from './common';
import { downloadLinkSchema } from './downloads';
import { createExportRequestSchema } from './items';

export const NOTE_FORMATS = [
  'edl',
  'premiere',
  'fcpxml',
  'avid',
  'csv',
] as const;
export type NoteFormat = (typeof NOTE_FORMATS)[number];

export const NOTE_SCOPES = ['all', 'open'] as const;
export type NoteScope = (typeof NOTE_SCOPES)[number];

export const TIMELINE_RATES = ['23.976', '24', '25', '29.97', '30'] as const;
type TimelineRate = (typeof TIMELINE_RATES)[number];
export const DEFAULT_TIMELINE_RATE: TimelineRate = '24';

/** An EDL numbers its events with three digits. */
export const MAX_EDL_EVENTS = 999;

const scopeSchema = z.enum(NOTE_SCOPES).default('all');

export const noteOptionsSchema = z.object({
  format: z.enum(NOTE_FORMATS),
  /** Defaults to the newest version that the viewer sees. */
  versionId: idSchema.optional(),
  scope: scopeSchema,
  /** The timecode of the first frame; defaults to the file's. */
  start: z.string().max(32, 'That start timecode is too long.').optional(),
  /** Defaults to drop-frame if the file or a semicolon in `start` says so. */
  counting: z.enum(['drop', 'non-drop']).optional(),
  /** Applies only to sound, which has no frame rate of its own. */
  rate: z.enum(TIMELINE_RATES).default(DEFAULT_TIMELINE_RATE),
});
export type NoteOptions = z.infer<typeof noteOptionsSchema>;

export const selectionNotesRequestSchema = createExportRequestSchema.extend({
  scope: scopeSchema,
});
export type SelectionNotesRequest = z.infer<typeof selectionNotesRequestSchema>;

export const notesLinkSchema = downloadLinkSchema.extend({
  /** Unknown, since comments may change until the download starts. */
  sizeBytes: z.null(),
});
export type NotesLink = z.infer<typeof notesLinkSchema>;

export const selectionNotesLinkSchema = notesLinkSchema.extend({
  /** The `baseExportId` for the next batch of a large selection. */
  id: idSchema,
});
export type SelectionNotesLink = z.infer<typeof selectionNotesLinkSchema>;
