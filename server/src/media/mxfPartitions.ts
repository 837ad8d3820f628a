import type { ReadBytes } from './containers';

interface MxfPartition {
  /** 0 in the header of a file whose writer could not seek. */
  footerPosition: number;
  hasIndex: boolean;
}

/** The fields of a partition pack follow a 16-byte key and a BER length. */
export async function readMxfPartition(
  readBytes: ReadBytes,
  position: number,
): Promise<MxfPartition> {
  const pack = await readBytes(position, 256);
  const valueOffset = 17 + Math.max(0, pack.readUInt8(16) - 0x80);
  return {
    footerPosition: Math.max(0, Number(pack.readBigInt64BE(valueOffset + 24))),
    hasIndex: pack.readBigInt64BE(valueOffset + 40) > 0,
  };
}

export async function hasMxfIndex(readBytes: ReadBytes): Promise<boolean> {
  const header = await readMxfPartition(readBytes, 0);
  return (
    header.hasIndex ||
    (await readMxfPartition(readBytes, header.footerPosition)).hasIndex
  );
}
