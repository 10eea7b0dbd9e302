import { foldText } from './foldText';
import type { Finding } from './records';

export interface SearchTerm {
  text: string;
  /** Set when the term can be a finding number, such as "12" or "#12". */
  sequenceNumber: number | null;
}

/** These keep a pasted page within SQLite's limits on expression depth and pattern length. */
const MAX_TERM_COUNT = 100;
const MAX_QUERY_CHARACTERS = 2000;

export function createSearchText({ text, transcript }: Pick<Finding, 'text' | 'transcript'>): string {
  return foldText(`${text ?? ''} ${transcript ?? ''}`);
}

export function parseSearchTerms(searchQuery: string): SearchTerm[] {
  const words = foldText(Array.from(searchQuery).slice(0, MAX_QUERY_CHARACTERS).join(''))
    .replace(/# (?=\d)/g, '#')
    .split(' ');
  return words
    .filter((text) => text !== '')
    .slice(0, MAX_TERM_COUNT)
    .map((text) => {
      const digits = /^#?(\d{1,9})$/.exec(text)?.[1];
      return { text, sequenceNumber: digits === undefined ? null : Number(digits) };
    });
}
