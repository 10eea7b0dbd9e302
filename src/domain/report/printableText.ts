const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** XML 1.0 forbids these, and Word refuses a file that holds one. */
const UNPRINTABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** Turns every kind of line break into `\n` and removes the characters that have no printed form. */
export function toPrintableText(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(UNPRINTABLE_CHARACTERS, '');
}
