import { html } from 'hono/html';
import { fitLogo, isWordmark } from '../../../domain/schemas/studios';
import type { Letterhead } from './letterhead';
import type { Mail } from './mail';

export interface MailLink {
  label: string;
  url: string;
}

export type MailBlock =
  | {
      type: 'heading' | 'paragraph' | 'quote' | 'code' | 'footnote';
      text: string;
    }
  | ({ type: 'button' | 'link' } & MailLink);

const LOGO_SIZE = 44;

const BLOCK_STYLES: Record<MailBlock['type'], string> = {
  heading:
    'margin:16px 0 8px;padding-top:16px;border-top:1px solid #d9dde3;font-weight:600',
  paragraph: 'margin:0 0 16px',
  quote:
    'margin:0 0 16px;padding:12px 14px;border-radius:8px;background:#f6f7f9;white-space:pre-wrap',
  code: 'margin:0 0 20px;padding:14px;border-radius:8px;background:#f6f7f9;font-size:30px;font-weight:700;letter-spacing:8px;text-align:center',
  footnote: 'margin:16px 0 4px;font-size:12px;color:#5a636e',
  button:
    'display:inline-block;padding:12px 20px;border-radius:8px;background:#0b63ce;color:#ffffff;font-weight:600;text-decoration:none',
  link: 'color:#0b63ce;font-size:13px',
};

function renderBlock(block: MailBlock): ReturnType<typeof html> {
  const style = BLOCK_STYLES[block.type];
  const direction = block.type === 'quote' ? 'auto' : 'ltr';
  return 'url' in block
    ? html`<p><a href="${block.url}" style="${style}">${block.label}</a></p>`
    : html`<p dir="${direction}" style="${style}">${block.text}</p>`;
}

function renderLetterhead({ name, logo }: Letterhead): ReturnType<typeof html> {
  const nameText = html`<b style="vertical-align:middle">${name}</b>`;
  if (!logo) {
    return nameText;
  }
  const { width, height } = fitLogo(logo, LOGO_SIZE);
  return html`<img
      src="data:image/png;base64,${logo.png.toString('base64')}"
      alt="${name}"
      width="${width}"
      height="${height}"
      style="margin-right:10px;border-radius:6px;vertical-align:middle"
    />${!isWordmark(logo) && nameText}`;
}

function renderMailPage(
  subject: string,
  content: ReturnType<typeof html>[],
  letterhead?: Letterhead,
): string {
  const credit = html`<p style="${BLOCK_STYLES.footnote};text-align:center">
    Sent with Circletake
  </p>`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${subject}</title>
        <meta name="viewport" content="width=device-width" />
      </head>
      <body
        style="margin:0;padding:24px;background:#f6f7f9;color:#12151a;font:15px/1.5 -apple-system,Segoe UI,Roboto,sans-serif"
      >
        <div
          style="max-width:480px;margin:auto;padding:24px;background:#ffffff;border:1px solid #d9dde3;border-radius:12px;overflow-wrap:anywhere"
        >
          <p
            style="margin:0 0 20px;padding-bottom:16px;border-bottom:1px solid #d9dde3"
          >
            ${renderLetterhead(letterhead ?? { name: 'Circletake', logo: null })}
          </p>
          <h1 style="margin:0 0 16px;font-size:20px;line-height:1.3">
            ${subject}
          </h1>
          ${content}
        </div>
        ${letterhead && credit}
      </body>
    </html>`;
  return String(page);
}

/** The page behind a mailed link. With `submitLabel`, it has a button that posts to the page's own URL. */
export function renderLinkPage(
  title: string,
  text: string,
  submitLabel?: string,
): string {
  const form = html`<form method="post">
    <button
      style="${BLOCK_STYLES.button};border:0;font-size:15px;line-height:1.5"
    >
      ${submitLabel}
    </button>
  </form>`;
  return renderMailPage(title, [
    renderBlock({ type: 'paragraph', text }),
    ...(submitLabel ? [form] : []),
  ]);
}

/** Builds the text and HTML parts from the same blocks. The `html` tag escapes every value. */
export function composeMail(
  to: string,
  subject: string,
  blocks: MailBlock[],
  letterhead?: Letterhead,
): Mail {
  const text = blocks
    .map(block =>
      'url' in block ? `${block.label}: ${block.url}` : block.text,
    )
    .join('\n\n');
  return {
    to,
    subject,
    text,
    html: renderMailPage(subject, blocks.map(renderBlock), letterhead),
  };
}
