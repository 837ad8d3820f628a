import { sql } from 'drizzle-orm';
import { supportedExtensions } from 'file-type';
import { splitExtension } from '../../../../domain/names';
import { assets, versions } from '../assets/tables';

/** For a join of `assets` and `versions`. */
export const VERSION_NAME = sql<string>`coalesce(${versions.name}, ${assets.name})`;

/** The version's name with the extension that the file was uploaded with, so that it still opens. */
export function buildDownloadName(
  versionName: string,
  fileExtension: string,
): string {
  const { stem, extension } = splitExtension(versionName);
  if (
    !fileExtension ||
    extension.toLowerCase() === fileExtension.toLowerCase()
  ) {
    return versionName;
  }
  // ".mov" is replaced, while the ".v2" of "Cut.v2" is part of the name.
  const isFileType = supportedExtensions.has(extension.slice(1).toLowerCase());
  return (isFileType ? stem : versionName) + fileExtension;
}
