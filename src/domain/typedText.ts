/** Zero-width and direction marks, which come with text that is copied from a message or a contact. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Rewrites full-width characters, Arabic-Indic digits and curly apostrophes as ASCII, for a number, code or address. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[‘’]/g, "'");
}
