import { UNITS_PER_EM } from './fonts';
import { layOutLine, type TextStyle } from './layOutText';

interface TextOutline {
  /** An SVG group of paths, which inherits its fill. The baseline starts at the origin. */
  svg: string;
  width: number;
}

/**
 * Draws one line of text as paths, so that a rasterizer needs no fonts and the markup holds none of
 * the text. Inside the group, an inherited stroke width is in thousandths of `style.size`.
 */
export async function outlineText(
  text: string,
  style: TextStyle,
): Promise<TextOutline> {
  const { runs, width } = await layOutLine(text, style);
  const paths: string[] = [];
  let x = 0;
  for (const { font, glyphs } of runs) {
    for (const { id, xOffset, yOffset, advance } of glyphs) {
      paths.push(
        `<path transform="translate(${x + xOffset} ${yOffset})" d="${font.glyphToPath(id)}"/>`,
      );
      x += advance;
    }
  }
  const scale = style.size / UNITS_PER_EM;
  return {
    svg: `<g transform="scale(${scale} ${-scale})">${paths.join('')}</g>`,
    width,
  };
}
