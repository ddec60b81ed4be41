/** The average advance of a glyph in the systems' bold fonts, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.55;
/** The font size that every text may still scale to. A word that does not fit at this size breaks. */
const MIN_FONT_SIZE = 18;
/** A line can break at a space or after a hyphen. */
const WORD_PATTERN = /[^\s-]+-?/g;

/** Returns the largest font scale, at least 1, at which the longest word of `text` fits into `lineWidth`. */
export function getWordFitScale(text: string, fontSize: number, lineWidth: number): number {
  const wordLengths = text.match(WORD_PATTERN)?.map((word) => word.length) ?? [1];
  const fittingFontSize = lineWidth / (Math.max(...wordLengths) * GLYPH_WIDTH_RATIO);
  return Math.max(fittingFontSize, MIN_FONT_SIZE, fontSize) / fontSize;
}
