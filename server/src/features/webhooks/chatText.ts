import { compact } from 'es-toolkit';
import { truncateCharacters } from '../../../../domain/text';
import type { PayloadAsset, WebhookPayload } from './payload';

const MAX_QUOTE_LENGTH = 500;

const DECISION_VERBS = {
  approved: 'approved',
  rejected: 'requested changes to',
  withdrawn: 'withdrew their decision on',
  set_aside: 'set aside a decision on',
};

/** Chat tools read `<!channel>`, `@all`, `<url|label>` and `[label](url)` as markup, and share no escape syntax. */
function neutralizeMarkup(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replaceAll('<', '‹')
    .replaceAll('>', '›')
    .replace(/[@\]]/g, '$&\u200b');
}

function quoteComment(text: string): string {
  const quote = truncateCharacters(text, MAX_QUOTE_LENGTH);
  return `“${quote}${quote === text ? '' : '…'}”`;
}

function describeEvent(
  { type, data: { actor, assets, decision, request } }: WebhookPayload,
  { name, versionNumber, previewError }: PayloadAsset,
): string {
  const author = `${actor?.name ?? 'Someone'}${actor?.isGuest ? ' (guest)' : ''}`;
  const file = versionNumber > 1 ? `${name} (v${versionNumber})` : name;
  const subject = assets.length > 1 ? `${assets.length} files` : file;
  if (decision) {
    return `${author} ${DECISION_VERBS[decision.status]} ${subject}`;
  }
  if (request) {
    const result =
      request.state === 'approved' ? 'is approved' : 'needs changes';
    return `The approval request for ${subject} ${result}`;
  }
  if (type === 'upload.processed') {
    return `${subject} ${previewError ? 'has no preview' : 'is ready to review'}`;
  }
  return `${author} ${type === 'comment.created' ? 'commented on' : 'uploaded'} ${subject}`;
}

/** A sentence, the comment if there is one, and a link, each on its own line. */
export function formatChatText(payload: WebhookPayload): string {
  const { project, assets, comment } = payload.data;
  const [asset] = assets;
  if (!project || !asset) {
    return 'This is a test from Circletake.';
  }
  const lines = compact([
    `${project.name}: ${describeEvent(payload, asset)}`,
    comment?.text && quoteComment(comment.text),
  ]);
  return [...lines.map(neutralizeMarkup), asset.url].join('\n');
}
