import { stat } from 'node:fs/promises';
import { readFileRanges, type ReadBytes } from '../containers';
import { PreviewError } from '../previewErrors';
import { inflateComposite } from './inflateComposite';
import { assertPixelLimit } from './pixelLimit';

// A PSD or PSB holds a header, three sections with length fields (colour mode data, resources,
// layers), and then the composite: the picture as Photoshop rendered it.

const HEADER_BYTES = 26;
const PSB_VERSION = 2;
const MULTICHANNEL_MODE = 7;
// The start of the layer section says whether the composite has transparency.
const LAYER_PREFIX_BYTES = 256;
// Resource 1057 with an empty name. Its length, a version and `hasRealMergedData` follow.
const VERSION_INFO_SIGNATURE = Buffer.from('8BIM\x04\x21\0\0');

interface Section {
  contentStart: number;
  end: number;
}

async function readSection(
  readBytes: ReadBytes,
  position: number,
  lengthBytes = 4,
): Promise<Section> {
  const lengthField = await readBytes(position, lengthBytes);
  const contentStart = position + lengthBytes;
  const length = parseInt(lengthField.toString('hex'), 16);
  return { contentStart, end: contentStart + length };
}

/** Without "Maximize Compatibility", Photoshop stores a blank composite. */
function hasBlankComposite(resources: Buffer): boolean {
  const offset = resources.indexOf(VERSION_INFO_SIGNATURE);
  return (
    offset !== -1 && resources[offset + VERSION_INFO_SIGNATURE.length + 8] === 0
  );
}

/** Above 8 bits, the layer list is empty and a tagged block holds the layers. */
function hasLayers(layerPrefix: Buffer, lengthBytes: number): boolean {
  return (
    layerPrefix.subarray(0, lengthBytes).some(Boolean) ||
    /Lr16|Lr32/.test(layerPrefix.toString('latin1'))
  );
}

/** Reads the document without its layers, which may be larger than the decoder's memory. */
export async function readPsdComposite(path: string): Promise<Buffer> {
  const { size } = await stat(path);
  return readFileRanges(path, async readBytes => {
    const header = await readBytes(0, HEADER_BYTES);
    assertPixelLimit({
      width: header.readUInt32BE(18),
      height: header.readUInt32BE(14),
    });
    // Its channels are spot inks, which the decoder would show as red, green and blue.
    if (header.readUInt16BE(24) === MULTICHANNEL_MODE) {
      throw new PreviewError('unsupported', 'Colour mode is Multichannel');
    }
    const lengthBytes = header.readUInt16BE(4) === PSB_VERSION ? 8 : 4;
    const colorMode = await readSection(readBytes, HEADER_BYTES);
    const resources = await readSection(readBytes, colorMode.end);
    const layers = await readSection(readBytes, resources.end, lengthBytes);
    if (layers.end >= size) {
      throw new PreviewError(
        'incomplete',
        `File has ${size} bytes, composite starts at ${layers.end}`,
      );
    }

    const preamble = await readBytes(0, resources.end);
    const layerPrefix = await readBytes(
      layers.contentStart,
      Math.min(LAYER_PREFIX_BYTES, layers.end - layers.contentStart),
    );
    if (hasBlankComposite(preamble) && hasLayers(layerPrefix, lengthBytes)) {
      throw new PreviewError('noComposite', 'hasRealMergedData is 0');
    }
    const lengthField = Buffer.alloc(lengthBytes);
    lengthField.writeUInt32BE(layerPrefix.length, lengthBytes - 4);
    const composite = inflateComposite(
      header,
      await readBytes(layers.end, size - layers.end),
    );
    return Buffer.concat([preamble, lengthField, layerPrefix, composite]);
  });
}
