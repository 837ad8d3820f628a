import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import {
  AVATAR_TOO_LARGE_MESSAGE,
  MAX_AVATAR_BYTES,
} from '../../../../domain/schemas/account';
import {
  detectFileType,
  isRenderableImage,
  SIGNATURE_BYTES,
} from '../../media/fileType';
import { createInvalidInputError } from '../../platform/http/errors';
import { readLimitedBody } from '../../platform/http/readLimitedBody';

/** The bytes of an uploaded photo or logo. It reads only the file's signature; a worker decodes it. */
export async function readPictureBody(
  request: IncomingMessage,
): Promise<Buffer> {
  const bytes = await buffer(
    readLimitedBody(request, MAX_AVATAR_BYTES, AVATAR_TOO_LARGE_MESSAGE),
  );
  const { mime } = await detectFileType(bytes.subarray(0, SIGNATURE_BYTES));
  if (!isRenderableImage(mime)) {
    throw createInvalidInputError(
      'Choose a picture, such as a JPEG, PNG or HEIC file.',
    );
  }
  return bytes;
}
