import { foldText } from './foldText';
import type { Finding } from './records';

export interface SearchTerm {
  text: string;
  /** Set when the term can be a finding number, such as "12" or "#12". */
  sequenceNumber: number | null;
}

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 100;

export function createSearchText({ text, transcript }: Pick<Finding, 'text' | 'transcript'>): string {
  return foldText(`${text ?? ''} ${transcript ?? ''}`);
}

export function parseSearchTerms(searchQuery: string): SearchTerm[] {
  const words = foldText(searchQuery)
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
