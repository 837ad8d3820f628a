import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import type { NoteFormat } from '../../../../domain/schemas/notes';
import type { FileDescription } from '../../platform/http/fileReplies';
import { FILE_TYPES } from '../exports/formats/fileTypes';

export function describeNotesFile(
  name: string,
  format: NoteFormat,
  versionSuffix = '',
): FileDescription {
  const { extension, mime } = FILE_TYPES[format];
  const fileName = joinFileName(name, `${versionSuffix} notes.${extension}`);
  return { fileName: toPortableName(fileName), mime };
}
