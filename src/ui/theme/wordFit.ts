/** The average advance of a glyph in the systems' bold fonts, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.55;
/** The font size that every text may scale to. A word that does not fit at this size, such as a URL, limits nothing. */
const MIN_FONT_SIZE = 18;
/** A line can break at a space or after a hyphen. */
const WORD_PATTERN = /[^\s-]+-?/g;

/** Returns the largest font scale, at least 1, at which the longest word of `text` fits into `lineWidth`. */
export function getWordFitScale(text: string, fontSize: number, lineWidth: number): number {
  const getFittingFontSize = (wordLength: number): number => lineWidth / (wordLength * GLYPH_WIDTH_RATIO);
  const wordLengths = (text.match(WORD_PATTERN) ?? [])
    .map((word) => word.length)
    .filter((wordLength) => getFittingFontSize(wordLength) >= MIN_FONT_SIZE);
  return Math.max(getFittingFontSize(Math.max(1, ...wordLengths)), fontSize) / fontSize;
}
