import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  isolateText,
  layOutLine,
  layOutText,
  type TextLine,
} from '../../../server/src/platform/text/layOutText';
import { outlineText } from '../../../server/src/platform/text/outlineText';
import { SCRIPT_NAMES } from '../../support/scriptNames';

const STYLE = { size: 10, weight: 400 } as const;

const listGlyphs = (line: TextLine) => line.runs.flatMap(run => run.glyphs);

/** The visible characters from left to right. */
async function readVisualOrder(text: string): Promise<string> {
  const line = await layOutLine(text, STYLE);
  return listGlyphs(line)
    .filter(glyph => glyph.advance > 0)
    .map(glyph => line.text[glyph.textIndex])
    .join('');
}

describe('layOutLine', () => {
  it.each(Object.entries(SCRIPT_NAMES))(
    'has a glyph for every character of a name in %s',
    async (_script, name) => {
      const line = await layOutLine(name, STYLE);
      expect(listGlyphs(line).map(glyph => glyph.id)).not.toContain(0);
    },
  );

  it('orders right-to-left words and their numbers', async () => {
    expect(await readVisualOrder('Cut אבג 12 דה')).toBe('Cut הד 12 גבא');
  });

  it('keeps an isolated name from moving the number after it', async () => {
    expect(await readVisualOrder(`${isolateText('אב')} 12`)).toBe('בא 12');
  });

  it('ignores a direction override', async () => {
    expect(await readVisualOrder('a\u202ebc')).toBe('abc');
  });

  it('joins an emoji sequence into one glyph', async () => {
    const family = await layOutLine('👩‍👩‍👧', STYLE);
    expect(family.width).toBe((await layOutLine('👩', STYLE)).width);
  });
});

describe('layOutText', () => {
  it('breaks lines between words and at newlines', async () => {
    const lines = await layOutText('Warm the grade\nOK', STYLE, 50);
    expect(lines.map(line => line.text)).toEqual(['Warm the', 'grade', 'OK']);
  });

  it.each(['x'.repeat(200), 'ภาษาไทย'.repeat(30), '漢字'.repeat(50)])(
    'fits text without spaces into the width and loses none',
    async text => {
      const lines = await layOutText(text, STYLE, 100);
      expect(Math.max(...lines.map(line => line.width))).toBeLessThan(101);
      expect(lines.map(line => line.text).join('')).toBe(text);
    },
  );
});

describe('outlineText', () => {
  it('draws markup in a name as text', async () => {
    const { svg, width } = await outlineText('</g><b>&', STYLE);
    const { info } = await sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -20 200 40">${svg}</svg>`,
      ),
    )
      .trim()
      .toBuffer({ resolveWithObject: true });
    expect(Math.abs(info.width - width)).toBeLessThan(3);
  });
});
