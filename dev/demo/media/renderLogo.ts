import { outlineText } from '../../../server/src/platform/text/outlineText';

/** North Studio's logo, as an SVG with a transparent background. */
export async function renderLogo(): Promise<Buffer> {
  const name = await outlineText('North Studio', { size: 64, weight: 600 });
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.ceil(name.width) + 136}" height="108">
      <circle cx="54" cy="54" r="52" fill="#16324f"/>
      <path d="M54 17 78 82 54 68Z" fill="#f2a541"/>
      <path d="M54 17 30 82 54 68Z" fill="#ffffff"/>
      <g transform="translate(128 77)" fill="#16324f">${name.svg}</g>
    </svg>`,
  );
}
