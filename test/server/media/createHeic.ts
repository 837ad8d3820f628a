import { readFile } from 'node:fs/promises';
import { generateMedia } from '../../support/mediaFixtures';

/** A string is four ASCII characters, a number is 32 bits, and an array holds bytes. */
type BoxField = string | number | number[] | Buffer;

function encodeField(field: BoxField) {
  return typeof field === 'number'
    ? Buffer.from(field.toString(16).padStart(8, '0'), 'hex')
    : Buffer.from(field);
}

function encodeBox(type: string, ...fields: BoxField[]) {
  const content = Buffer.concat([type, ...fields].map(encodeField));
  return Buffer.concat([encodeField(content.length + 4), content]);
}

function findBox(file: Buffer, type: string) {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset, offset + file.readUInt32BE(offset));
}

/** A HEIC of one colour. FFmpeg and sharp write none, so an MP4's HEVC frame is wrapped as HEIF. */
export async function createHeic(
  color: string,
  width: number,
  height: number,
  isPq = false,
) {
  const mp4 = await readFile(
    await generateMedia(
      'frame.mp4',
      `-f lavfi -i color=${color}:s=${width}x${height} -frames:v 1 -pix_fmt yuvj420p
       -c:v libx265 -x265-params log-level=none:info=0`,
    ),
  );
  const fileType = encodeBox('ftyp', 'heic', 0, 'mif1', 'heic');
  const mediaData = findBox(mp4, 'mdat');
  const one = [0, 1];
  const zero = [0, 0];
  // One item with id 1, one extent, and two properties: the decoder's configuration and the size.
  const encodeMeta = (frameOffset: number) =>
    encodeBox(
      'meta',
      0,
      encodeBox('hdlr', 0, 0, 'pict', 0, 0, 0, [0]),
      encodeBox('pitm', 0, one),
      encodeBox(
        'iloc',
        0,
        [0x44, 0],
        one,
        one,
        zero,
        one,
        frameOffset,
        mediaData.length - 8,
      ),
      encodeBox(
        'iinf',
        0,
        one,
        encodeBox('infe', [2, 0, 0, 0], one, zero, 'hvc1', [0]),
      ),
      encodeBox(
        'iprp',
        encodeBox(
          'ipco',
          findBox(mp4, 'hvcC'),
          encodeBox('ispe', 0, width, height),
          isPq ? encodeBox('colr', 'nclx', [0, 9, 0, 16, 0, 9, 0x80]) : [],
        ),
        encodeBox('ipma', 0, 1, one, [2, 0x81, 0x02]),
      ),
    );
  const frameOffset = fileType.length + encodeMeta(0).length + 8;
  return Buffer.concat([fileType, encodeMeta(frameOffset), mediaData]);
}
