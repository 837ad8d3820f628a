import { splitExtension } from './names';

export const CAPTION_EXTENSIONS = ['.srt', '.vtt'];

export function isCaptionExtension(extension: string): boolean {
  return CAPTION_EXTENSIONS.includes(extension.toLowerCase());
}

export function isCaptionFileName(name: string): boolean {
  return isCaptionExtension(splitExtension(name).extension);
}
