// Each tail is ASCII, so the split never falls inside a grapheme cluster or a joined script.
const TAIL_PATTERNS = [
  // A short last word or number, with its separator.
  /^(.{3,}\S)([ _-][(#]?[a-z\d]{1,6}\)?(?:\.\w{2,4})?)$/i,
  /^(.{5,}?\S)([!-~]{1,4}(?:\.\w{2,4})?)$/,
];

/** Splits off the end of `name`, with any extension, that stays visible when it is shortened. */
export function splitName(name: string): { head: string; tail: string } {
  const match = TAIL_PATTERNS.map(pattern => pattern.exec(name)).find(Boolean);
  return { head: match?.[1] ?? name, tail: match?.[2] ?? '' };
}
