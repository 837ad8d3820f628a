import type { NoteFormat } from '../../../../domain/schemas/notes';
import { toPortableName } from '../exports/archiveLayout';

// Android renames a download whose extension does not belong to its type, so those two are untyped.
const FILE_TYPES: Record<NoteFormat, { extension: string; mime: string }> = {
  edl: { extension: 'edl', mime: 'application/octet-stream' },
  fcpxml: { extension: 'fcpxml', mime: 'application/octet-stream' },
  premiere: { extension: 'xml', mime: 'application/xml' },
  avid: { extension: 'txt', mime: 'text/plain' },
  csv: { extension: 'csv', mime: 'text/csv' },
};

export interface NotesFile {
  fileName: string;
  mime: string;
  content: string;
  warning?: string;
}

export function describeNotesFile(
  title: string,
  format: NoteFormat,
): Pick<NotesFile, 'fileName' | 'mime'> {
  const { extension, mime } = FILE_TYPES[format];
  return { fileName: toPortableName(`${title} notes.${extension}`), mime };
}
