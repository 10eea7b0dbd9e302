const SINGLE_QUOTES = /[‘’‚‛ʼ′´]/g;
const DOUBLE_QUOTES = /[“”„‟″]/g;

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0670]/g;

/** Soft hyphen, Arabic tatweel, zero-width space and direction marks, which pasted text often holds. */
const INVISIBLE_CHARACTERS = /[\u00ad\u0640\u200b\u200e\u200f\u2060]/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldNonAscii(text: string): string {
  return text
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/**
 * Returns the form of `text` that search and matching compare: lower case, without accents, with straight
 * quotes and single spaces, and trimmed. Punctuation is kept.
 */
export function foldText(text: string): string {
  // Most text is ASCII, which needs none of the normalization passes.
  const foldedText = /[\u0080-\uffff]/.test(text) ? foldNonAscii(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}
