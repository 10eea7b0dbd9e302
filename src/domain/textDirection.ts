/** The Hebrew and Arabic blocks, those between them and their presentation forms, as character class ranges. */
export const RIGHT_TO_LEFT_LETTERS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';

/** Latin to Armenian, the scripts of South and South-East Asia, and those of East Asia. */
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\\u00c0-\\u058f\\u0904-\\u1fff\\u3040-\\ud7ff';

const RIGHT_TO_LEFT_START = new RegExp(`^[^${LEFT_TO_RIGHT_LETTERS}]*?[${RIGHT_TO_LEFT_LETTERS}]`);

/** Reports whether the first letter of `text` is in a right-to-left script. Digits and symbols are skipped. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
