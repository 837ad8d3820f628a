import { findKey } from 'es-toolkit';
import { isHighDefinition, type Size } from './sizes';

/** Colour tags under FFmpeg's names; undefined where the file states none. */
export interface ColorTags {
  matrix?: string;
  primaries?: string;
  transfer?: string;
}

export const PQ_TRANSFER = 'smpte2084';
const HLG_TRANSFER = 'arib-std-b67';

// The code points of ITU-T H.273.
const NAMES_BY_CODE: Record<keyof ColorTags, Record<number, string>> = {
  primaries: { 1: 'bt709', 9: 'bt2020', 11: 'smpte431', 12: 'smpte432' },
  transfer: { 1: 'bt709', 16: PQ_TRANSFER, 18: HLG_TRANSFER },
  matrix: {
    1: 'bt709',
    5: 'bt470bg',
    6: 'smpte170m',
    7: 'smpte240m',
    9: 'bt2020nc',
  },
};
const BT709_CODE = 1;

export function isHdr({ transfer }: ColorTags): boolean {
  return transfer === PQ_TRANSFER || transfer === HLG_TRANSFER;
}

export function hasAllColorTags(color: ColorTags): boolean {
  return Boolean(color.matrix && color.primaries && color.transfer);
}

/** Without a tag, editing programs take BT.2020 for HDR, BT.709 for HD, and BT.601 for SD. */
export function resolveMatrix(picture: Size & { color: ColorTags }): string {
  const { color } = picture;
  const sdrMatrix = isHighDefinition(picture) ? 'bt709' : 'smpte170m';
  return color.matrix ?? (isHdr(color) ? 'bt2020nc' : sdrMatrix);
}

/** The tags of the first `colr` box in `bytes` that holds code points. */
export function parseColorBox(bytes: Buffer): ColorTags {
  // QuickTime's type is `nclc`, and ISO's is `nclx`.
  const offset = bytes.indexOf('colrncl');
  return offset === -1
    ? {}
    : {
        primaries: NAMES_BY_CODE.primaries[bytes.readUInt16BE(offset + 8)],
        transfer: NAMES_BY_CODE.transfer[bytes.readUInt16BE(offset + 10)],
        matrix: NAMES_BY_CODE.matrix[bytes.readUInt16BE(offset + 12)],
      };
}

/** The renditions take any value without a code point here for BT.709. */
export function getColorCode(tag: keyof ColorTags, name?: string): number {
  return Number(
    findKey(NAMES_BY_CODE[tag], value => value === name) ?? BT709_CODE,
  );
}
