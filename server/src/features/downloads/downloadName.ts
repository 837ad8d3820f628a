import { supportedExtensions } from 'file-type';
import { splitExtension } from '../../../../domain/names';

/** The asset's name with the extension that the file was uploaded with, so that it still opens. */
export function buildDownloadName(
  assetName: string,
  fileExtension: string,
): string {
  const { stem, extension } = splitExtension(assetName);
  if (
    !fileExtension ||
    extension.toLowerCase() === fileExtension.toLowerCase()
  ) {
    return assetName;
  }
  // ".mov" is replaced, while the ".v2" of "Cut.v2" is part of the name.
  const isFileType = supportedExtensions.has(extension.slice(1).toLowerCase());
  return (isFileType ? stem : assetName) + fileExtension;
}
