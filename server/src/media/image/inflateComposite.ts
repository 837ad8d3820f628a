import { inflateSync } from 'node:zlib';

const COMPRESSION_FIELD_BYTES = 2;
const ZIP = 2;
const ZIP_WITH_PREDICTION = 3;

/** Prediction stores differences along a row. A 32-bit row is also split into four planes of bytes. */
function reversePrediction(row: Buffer, depth: number): void {
  const stepBytes = depth === 16 ? 2 : 1;
  let value = 0;
  for (let offset = 0; offset < row.length; offset += stepBytes) {
    value = (value + row.readUIntBE(offset, stepBytes)) % 256 ** stepBytes;
    row.writeUIntBE(value, offset, stepBytes);
  }
  if (depth === 32) {
    const width = row.length / 4;
    Buffer.from(row).forEach((byte, index) => {
      row[4 * (index % width) + Math.floor(index / width)] = byte;
    });
  }
}

/** ImageMagick reads only a raw or PackBits composite of a PSD. */
export function inflateComposite(header: Buffer, composite: Buffer): Buffer {
  const compression = composite.readUInt16BE(0);
  if (compression !== ZIP && compression !== ZIP_WITH_PREDICTION) {
    return composite;
  }
  const depth = header.readUInt16BE(22);
  const rowBytes = Math.ceil((header.readUInt32BE(18) * depth) / 8);
  const rowCount = header.readUInt16BE(12) * header.readUInt32BE(14);
  const rows = inflateSync(composite.subarray(COMPRESSION_FIELD_BYTES), {
    maxOutputLength: rowCount * rowBytes,
  });
  if (compression === ZIP_WITH_PREDICTION) {
    for (let offset = 0; offset < rows.length; offset += rowBytes) {
      reversePrediction(rows.subarray(offset, offset + rowBytes), depth);
    }
  }
  return Buffer.concat([Buffer.alloc(COMPRESSION_FIELD_BYTES), rows]);
}
