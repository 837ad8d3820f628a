import { deflateSync } from 'node:zlib';
import { range, sum } from 'es-toolkit';

// Single-colour files in the formats and variants that neither FFmpeg nor sharp writes.

export const STILL_SIZE = { width: 16, height: 8 };
export const PSD_MODES = { gray: 1, rgb: 3, cmyk: 4, lab: 9 };

const { width, height } = STILL_SIZE;

function encodeBigEndian(value: number, byteCount: number) {
  return Buffer.from(value.toString(16).padStart(2 * byteCount, '0'), 'hex');
}

function encodeInt32s(values: number[]) {
  return Buffer.from(Int32Array.from(values).buffer);
}

export function encodeFloats(values: number[]) {
  return Buffer.from(Float32Array.from(values).buffer);
}

function prefixLength(content: Buffer, byteCount = 4) {
  return Buffer.concat([encodeBigEndian(content.length, byteCount), content]);
}

/** Each row starts with a no-op. */
function encodePackBits(samples: number[], isPsb: boolean) {
  const rows = samples.flatMap(sample =>
    range(height).map(() => Buffer.from([0x80, 257 - width, sample])),
  );
  return Buffer.concat([
    encodeBigEndian(1, 2),
    ...rows.map(row => encodeBigEndian(row.length, isPsb ? 4 : 2)),
    ...rows,
  ]);
}

/** `channelRows` has one row for each channel, in hexadecimal. */
export function encodeZipComposite(method: number, channelRows: string[]) {
  const hex = channelRows.map(row => row.repeat(height)).join('');
  return Buffer.concat([
    encodeBigEndian(method, 2),
    deflateSync(Buffer.from(hex, 'hex')),
  ]);
}

/** `samples` has one 8-bit value for each channel. */
export function createPsd(
  samples: number[],
  {
    mode = PSD_MODES.rgb,
    isPsb = false,
    /** By resource id. */
    resources = {} as Record<number, Buffer>,
    layerSection = Buffer.alloc(0) as Buffer,
    declaredSize = STILL_SIZE,
    depth = 8,
    /** With its compression method. It replaces `samples`. */
    composite = encodePackBits(samples, isPsb) as Buffer,
  } = {},
) {
  const resourceBlocks = Object.entries(resources).flatMap(([id, content]) => [
    Buffer.from('8BIM'),
    encodeBigEndian(Number(id), 2),
    Buffer.alloc(2),
    prefixLength(content),
    Buffer.alloc(content.length % 2),
  ]);
  return Buffer.concat([
    Buffer.from('8BPS'),
    encodeBigEndian(isPsb ? 2 : 1, 2),
    Buffer.alloc(6),
    encodeBigEndian(samples.length, 2),
    encodeBigEndian(declaredSize.height, 4),
    encodeBigEndian(declaredSize.width, 4),
    encodeBigEndian(depth, 2),
    encodeBigEndian(mode, 2),
    prefixLength(Buffer.alloc(0)),
    prefixLength(Buffer.concat(resourceBlocks)),
    prefixLength(layerSection, isPsb ? 8 : 4),
    composite,
  ]);
}

/** A layer count, negative if the composite has transparency, and filler in place of the layers. */
export function createLayerSection(layerCount: number) {
  const layerInfo = Buffer.alloc(10_000);
  layerInfo.writeInt16BE(layerCount);
  return prefixLength(layerInfo);
}

/** Channel names, in alphabetical order, with their linear values. */
type ExrPart = Record<string, number>;
type ExrAttribute = [name: string, type: string, value: Buffer];

function encodeExrHeader(part: ExrPart, extraAttributes: ExrAttribute[]) {
  const window = encodeInt32s([0, 0, width - 1, height - 1]);
  const channels = Object.keys(part).flatMap(name => [
    Buffer.from(`${name}\0`),
    encodeInt32s([2, 0, 1, 1]),
  ]);
  const attributes: ExrAttribute[] = [
    ['channels', 'chlist', Buffer.concat([...channels, Buffer.alloc(1)])],
    ['chunkCount', 'int', encodeInt32s([height])],
    ['compression', 'compression', Buffer.alloc(1)],
    ['dataWindow', 'box2i', window],
    ['displayWindow', 'box2i', window],
    ['lineOrder', 'lineOrder', Buffer.alloc(1)],
    ['type', 'string', Buffer.from('scanlineimage')],
    ...extraAttributes,
  ];
  return Buffer.concat([
    ...attributes.flatMap(([name, type, value]) => [
      Buffer.from(`${name}\0${type}\0`),
      encodeInt32s([value.length]),
      value,
    ]),
    Buffer.alloc(1),
  ]);
}

/** Uncompressed 32-bit scan lines. */
export function createExr(parts: ExrPart[], attributes: ExrAttribute[] = []) {
  const isMultipart = parts.length > 1;
  const headers = Buffer.concat([
    encodeInt32s([20_000_630, isMultipart ? 0x1002 : 2]),
    ...parts.map(part => encodeExrHeader(part, attributes)),
    Buffer.alloc(isMultipart ? 1 : 0),
  ]);
  const chunks = parts.flatMap((part, partIndex) => {
    const row = encodeFloats(
      Object.values(part).flatMap(value => Array(width).fill(value)),
    );
    return range(height).map(y =>
      Buffer.concat([
        encodeInt32s([...(isMultipart ? [partIndex] : []), y, row.length]),
        row,
      ]),
    );
  });
  const chunkSizes = chunks.map(chunk => chunk.length);
  const firstOffset = headers.length + 8 * chunks.length;
  const offsets = chunks.map((_chunk, index) =>
    encodeInt32s([firstOffset + sum(chunkSizes.slice(0, index)), 0]),
  );
  return Buffer.concat([headers, ...offsets, ...chunks]);
}

/** An uncompressed 32-bit TGA, stored from the bottom up. Only its top half has `color`. */
export function createTga([red, green, blue]: number[], alpha = 255) {
  const header = Buffer.alloc(18);
  header.writeUInt8(2, 2);
  header.writeUInt16LE(width, 12);
  header.writeUInt16LE(height, 14);
  header.writeUInt8(32, 16);
  const halfBytes = 2 * width * height;
  return Buffer.concat([
    header,
    Buffer.alloc(halfBytes),
    Buffer.alloc(halfBytes, Buffer.from([blue, green, red, alpha])),
  ]);
}
