/** The one mapping from a media key to its URL. `grant` belongs to a session or a share visit. */
export function buildMediaUrl(
  serverUrl: string,
  grant: string,
  mediaKey: string,
): string {
  return `${serverUrl}/media/${grant}/${mediaKey}`;
}

export function getAttachmentPreviewKey(
  attachmentKey: string,
  size: 'thumbnail' | 'screen',
): string {
  return `attachments/${attachmentKey}/${size}`;
}
