// Every subset has the default sample, a space. A letter selects the Latin subset alone.
const SAMPLE_TEXT = 'a';

// Each entry imports this first, so that the font downloads while the rest of the script is evaluated.
document.fonts.load('1em "Inter Variable"', SAMPLE_TEXT).catch(() => {});
