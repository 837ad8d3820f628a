import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import type { NoteFormat } from '../../../../domain/schemas/notes';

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
  name: string,
  format: NoteFormat,
  versionSuffix = '',
): Pick<NotesFile, 'fileName' | 'mime'> {
  const { extension, mime } = FILE_TYPES[format];
  const fileName = joinFileName(name, `${versionSuffix} notes.${extension}`);
  return { fileName: toPortableName(fileName), mime };
}
