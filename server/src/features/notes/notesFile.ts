import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import type { NoteFormat } from '../../../../domain/schemas/notes';
import { FILE_TYPES } from '../exports/formats/fileTypes';

export interface NotesFile {
  fileName: string;
  mime: string;
  /** A CSV or a PDF is written only once it is downloaded. */
  content: string | AsyncIterable<Buffer> | (() => Promise<Buffer>);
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
