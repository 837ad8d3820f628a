import type { NoteFormat } from '../../../../../domain/schemas/notes';

// Android renames a download whose extension does not belong to its type, so those two are untyped.
export const FILE_TYPES: Record<
  NoteFormat,
  { extension: string; mime: string }
> = {
  edl: { extension: 'edl', mime: 'application/octet-stream' },
  fcpxml: { extension: 'fcpxml', mime: 'application/octet-stream' },
  premiere: { extension: 'xml', mime: 'application/xml' },
  avid: { extension: 'txt', mime: 'text/plain' },
  csv: { extension: 'csv', mime: 'text/csv' },
  pdf: { extension: 'pdf', mime: 'application/pdf' },
};
