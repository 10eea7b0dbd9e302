import { foldText } from '../foldText';
import { getWordStem } from './getWordStem';
import { readNumber } from './readNumber';

/** The punctuation that follows a token. */
export type Boundary = 'none' | 'clause' | 'sentence' | 'question';

export interface Token {
  /** The folded word without apostrophes. */
  word: string;
  /** The form that matching compares. A number is bracketed, so joined keys keep "1 2" apart from "12". */
  key: string;
  boundary: Boundary;
}

/** Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces, so each character is a token. */
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';

/** The letters and marks of the other scripts. Ranges leave out the punctuation and symbol blocks. */
const LETTER =
  'a-z\\u00df-\\u00f6\\u00f8-\\u05bd\\u05d0-\\u05f2\\u0620-\\u0669\\u066e-\\u06d3\\u06d5-\\u0963\\u0966-\\u0dff' +
  '\\u0f40-\\u0fbc\\u10a0-\\u135f\\u1e00-\\u1fff\\uac00-\\ud7a3';

const LEXEME = new RegExp(
  [
    `[${LETTER}]+(?:'[${LETTER}]+)*`,
    '\\d+(?:(?:st|nd|rd|th)\\b|(?:\\.\\d+)+)?',
    `[${UNSPACED}]`,
    '[.!?;。؟,:()–—、،]| - ',
  ].join('|'),
  'g',
);

const BOUNDARIES = new Map<string, Boundary>([
  ...[',', ':', '(', ')', '–', '—', '、', '،', ' - '].map((mark) => [mark, 'clause'] as const),
  ...['.', '!', ';', '。'].map((mark) => [mark, 'sentence'] as const),
  ...['?', '؟'].map((mark) => [mark, 'question'] as const),
]);

/** A number before one of these is a measurement: "bedroom 2 mm gap" does not name Bedroom 2. */
const LENGTH_UNITS = new Set(['mm', 'cm', 'ft', 'inch', 'millimetre', 'millimeter', 'metre']);

/** Splits `text` into the tokens that matching compares. A line break ends a sentence, and "&" and "%" are words. */
export function tokenizeText(text: string): Token[] {
  const lexemes =
    foldText(text.replace(/\n/g, ';').replace(/&/g, ' and ').replace(/%/g, ' percent ')).match(LEXEME) ?? [];
  const tokens: Token[] = [];
  let index = 0;
  while (index < lexemes.length) {
    const lexeme = lexemes[index] ?? '';
    const boundary = BOUNDARIES.get(lexeme);
    const number = boundary ? null : readNumber(lexemes, index);
    index = number ? number.endIndex : index + 1;

    if (boundary) {
      const previousToken = tokens[tokens.length - 1];
      if (previousToken && previousToken.boundary !== 'question') previousToken.boundary = boundary;
    } else if (number) {
      const isMeasurement = LENGTH_UNITS.has(getWordStem(lexemes[index] ?? ''));
      const key = `[${number.digits}${isMeasurement ? '~' : ''}]`;
      tokens.push({ word: number.digits, key, boundary: 'none' });
    } else {
      const word = lexeme.includes("'") ? lexeme.replace(/'s$|'/g, '') : lexeme;
      tokens.push({ word, key: getWordStem(word), boundary: 'none' });
    }
  }
  return tokens;
}

/**
 * Returns the key under which `phrase` matches, or '' when it has no word. Spaces are not part of a key,
 * because "en suite", "en-suite" and "ensuite" are typed and dictated interchangeably.
 */
export function getPhraseKey(phrase: string): string {
  return tokenizeText(phrase)
    .map((token) => token.key)
    .join('');
}
