import { readFileRanges } from '../containers';
import { CONVERTED_CODECS, detectFileType, SIGNATURE_BYTES } from '../fileType';
import { PreviewError } from '../previewErrors';

/** Converts an image that sharp has no decoder for to a TIFF in its true colours. */
export async function convertImage(
  path: string,
  sharpError: unknown,
): Promise<{ input: Buffer; codec: string }> {
  const { mime } = await detectFileType(
    await readFileRanges(path, readBytes => readBytes(0, SIGNATURE_BYTES)),
  );
  const codec = CONVERTED_CODECS[mime];
  if (!codec) {
    throw new PreviewError('unreadable', String(sharpError));
  }
  if (codec === 'exr') {
    const { decodeExr } = await import('./decodeExr');
    return { input: await decodeExr(path), codec };
  }
  const { decodeWithMagick } = await import('./decodeWithMagick');
  return { input: await decodeWithMagick(path, codec), codec };
}
