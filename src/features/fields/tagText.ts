/** Tiles show tags as "#hero", so people type them that way. */
export function stripTagPrefix(text: string): string {
  return text.replace(/^\s*[#＃]+\s*/, '');
}

export function formatTags(tags: readonly string[]): string {
  return tags.map(tag => `#${stripTagPrefix(tag)}`).join(' ');
}
