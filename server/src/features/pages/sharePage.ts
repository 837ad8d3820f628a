import { html } from 'hono/html';
import {
  buildLogoPath,
  fitLogo,
  GALLERY_LOGO_SIZE,
  isWordmark,
  type Logo,
} from '../../../../domain/schemas/studios';
import type { Services } from '../../platform/services';
import { findShareCover, type ShareCover } from '../shares/cover';

// Both are written in share.html.
const TITLE_ELEMENT = '<title>Circletake</title>';
const COVER_MARKER = '<!-- cover -->';

function getPosterPath({ share }: ShareCover): string {
  return `/share-links/${share.token}/poster`;
}

function renderHead(cover: ShareCover, publicUrl: string): string {
  const { share, studio, poster } = cover;
  const posterUrl = publicUrl + getPosterPath(cover);
  return String(
    html`<title>${share.title}</title>
      <meta property="og:title" content="${share.title}" />
      <meta property="og:description" content="${share.description}" />
      <meta property="og:site_name" content="${studio.name}" />
      ${poster && html`<meta property="og:image" content="${posterUrl}" />`}`,
  );
}

function renderLogo(logo: Logo): ReturnType<typeof html> {
  const { width, height } = fitLogo(logo, GALLERY_LOGO_SIZE);
  return html`<img
    src="${buildLogoPath(logo)}"
    width="${width}"
    height="${height}"
    alt=""
  />`;
}

function renderCover(cover: ShareCover): string {
  const { share, studio } = cover;
  // Subfolders or the upload button would displace the poster once the gallery shows.
  const poster = share.folderId || share.uploadFolderId ? null : cover.poster;
  return String(
    html`<div id="cover" class="${share.theme} ${cover.layout}">
      <main>
        <p class="studio">
          ${studio.logo && renderLogo(studio.logo)}${!isWordmark(studio.logo) && studio.name}
        </p>
        <h1>${share.title}</h1>
        <p class="description">${share.description}</p>
        <div class="notice"></div>
        <div class="summary"></div>
        ${share.allowApprove && html`<div class="progress"></div>`}
        ${poster && html`<img src="${getPosterPath(cover)}" class="${poster.fit}" data-keys="${cover.thumbnailKeys.join(' ')}" alt="" fetchpriority="high" />`}
      </main>
    </div>`,
  );
}

/** Adds an ungated share's title and poster to `template`. The `html` tag escapes every value. */
export async function renderSharePage(
  services: Services,
  template: string,
  token: string,
): Promise<string> {
  const cover = await findShareCover(services, token);
  if (!cover) {
    return template;
  }
  // Replacer functions keep a "$" in the title from acting as a replacement pattern.
  return template
    .replace(TITLE_ELEMENT, () =>
      renderHead(cover, services.settings.PUBLIC_URL),
    )
    .replace(COVER_MARKER, () => renderCover(cover));
}
