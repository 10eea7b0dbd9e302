import Papa from 'papaparse';

/** What a comma or semicolon means in pasted text that has no columns. */
export type CommaMode = 'items' | 'keywords' | 'name';

/** Mail quoting, bullets, "1.", "a)" and checkboxes at the start of a line. "1.01 Store" is a name. */
const LIST_MARKERS =
  /^[ \t]*(?:(?:[>•◦‣⁃∙·●○▪■□☐☑☒✓✔✅➢→\uf0a7\uf0b7]\ufe0f?|[-*+–—](?!\d)|\[[ xX]?\]|o(?=\t)|(?:\(?\d{1,3}[.)]|\(?[a-z]\))(?=[ \t]))[ \t]*)+/gm;

const CODE_FENCES = /^ *```.*$/gm;
const BOLD_TEXT = /\*\*([^*\n]+)\*\*/g;
const QUOTED_CELLS = /"[^"\n]*"/g;
const TABLE_BARS = /^ *\|.*\| *$/gm;
const MARKDOWN_HEADINGS = /^#{1,6} +(.*?):? *$/gm;
/** "Kitchen (sink, hob)". Without a comma the brackets are part of the name: "Bedroom (rear)". */
const BRACKETED_KEYWORDS = /^([^\t\n(,;:"]+) \(([^\t\n(),;]+[,;][^\t\n()]+)\) *$/gm;
/** "Kitchen - sink, hob". Without a comma the dash is part of the name: "Level 1 - East". */
const DASHED_KEYWORDS = /^([^\t\n,;:"]+) [-–—=] ([^\t\n,;]+[,;] *[^\s,;][^\t\n]*)$/gm;
const SEPARATOR_HINT = /^"?sep=.*\n/i;

function normalizeLines(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[\ufeff\u200b]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(SEPARATOR_HINT, '')
    .replace(CODE_FENCES, '')
    .replace(BOLD_TEXT, '$1')
    .replace(TABLE_BARS, (line) => line.trim().slice(1, -1).replace(/\|/g, '\t'))
    .replace(MARKDOWN_HEADINGS, '$1:')
    .replace(LIST_MARKERS, '');
}

/** Rewrites the other ways of listing keywords as "name: keywords". */
function markKeywords(lines: string): string {
  return lines.replace(BRACKETED_KEYWORDS, '$1: $2').replace(DASHED_KEYWORDS, '$1: $2');
}

/** Returns the likeliest mode for `text`, or null when it has columns or no comma, so the mode has no effect. */
export function guessCommaMode(text: string): CommaMode | null {
  const lines = normalizeLines(text);
  if (lines.replace(QUOTED_CELLS, '').includes('\t') || !/[,;]/.test(lines)) return null;
  return /\n|: ./.test(lines.trim()) ? 'keywords' : 'items';
}

/** Returns the comma or semicolon that comes first in the most lines. */
function getCommonSeparator(lines: string): string {
  const separators = lines.split('\n').flatMap((line) => /[,;]/.exec(line.replace(QUOTED_CELLS, '')) ?? []);
  const semicolonCount = separators.filter((separator) => separator === ';').length;
  return semicolonCount > separators.length / 2 ? ';' : ',';
}

/** Splits pasted text into rows of trimmed cells, and drops the rows that hold nothing but punctuation. */
export function splitPastedRows(text: string, commaMode: CommaMode | null): string[][] {
  const lines = commaMode === 'keywords' ? markKeywords(normalizeLines(text)) : normalizeLines(text);
  const delimiter = commaMode === null || commaMode === 'name' ? '\t' : getCommonSeparator(lines);
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
  // A quote that does not enclose a cell, as in `"A" block`, is text.
  const rows = errors.length === 0 ? data : lines.split('\n').map((line) => line.split(delimiter));
  const trimmedRows = rows.map((row) => row.map((cell) => cell.trim()));
  const splitRows =
    commaMode === 'items' ? trimmedRows.flat().map((cell) => [cell.replace(/^and /, '')]) : trimmedRows;
  return splitRows.filter((row) => /[^\s\-–—_=*:.,;]/.test(row.join('')));
}
