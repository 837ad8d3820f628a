import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_PAGES,
  MAX_IMAGE_PIXELS,
  MEGABYTE,
} from '../../../domain/limits';

/** Why a file has no preview, in words for the user. */
export const PREVIEW_ERRORS = {
  unreadable: "This file is damaged, or its format can't be previewed.",
  incomplete:
    'This file is incomplete. It may not have finished exporting or copying.',
  unsupported: "This format can't be previewed.",
  dolbyVision:
    "Dolby Vision profile 5 can't be shown in its true colours. Export it as HDR10, HLG or profile 8.",
  noComposite:
    'Save this Photoshop file with Maximize Compatibility to get a preview.',
  tooManyPixels: `Images can be previewed up to ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
  passwordRequired:
    'This PDF needs a password. Save it without one to get a preview.',
  tooManyPages: `PDFs can be previewed up to ${MAX_DOCUMENT_PAGES.toLocaleString('en')} pages.`,
  documentTooLarge: `PDFs can be previewed up to ${MAX_DOCUMENT_BYTES / MEGABYTE} MB.`,
  timeout: 'Making a preview of this file took too long.',
  noFfmpeg: 'The preview will be made once FFmpeg is installed on the server.',
  serverFailure: "The server couldn't make a preview, and will try again.",
};
export type PreviewErrorReason = keyof typeof PREVIEW_ERRORS;

/** A failure that the file causes, so a retry would fail too. `message` is for the log. */
export class PreviewError extends Error {
  constructor(
    readonly reason: PreviewErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** A `catch` handler for an output that is optional. */
export function ignorePreviewError(error: unknown): null {
  if (error instanceof PreviewError) {
    return null;
  }
  throw error;
}

/** Whether the file's content caused `error`. A timeout may be due to the machine's load. */
export function isDecodingError(error: unknown): boolean {
  return error instanceof PreviewError && error.reason !== 'timeout';
}
