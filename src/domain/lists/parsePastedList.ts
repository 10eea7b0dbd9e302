import { LIMITS } from '../../constants/limits';
import { foldText } from '../foldText';
import type { ListItem } from '../records';
import { collapseSpaces, deduplicateKeywords, splitKeywords } from './listItemDetails';
import { type CommaMode, splitPastedRows } from './splitPastedRows';

export type SkipReason =
  'heading' | 'mailText' | 'exists' | 'nameTooLong' | 'keywordTooLong' | 'tooManyKeywords';

export interface PastedItem {
  name: string;
  keywords: string[];
  /** Null for an item that will be added. */
  skipReason: SkipReason | null;
}

const NAME_HEADER =
  /^(name|((area|room|location|status|owner|trade|company|contractor|subcontractor|category|item)( name|s|es)?)|categories)$/;
const KEYWORD_HEADER = /^(key ?words?|synonyms|aliases|tags)\b/;

const GREETING = /^(hi|hello|hey|dear|good (morning|afternoon|evening))\b/;
const SIGN_OFF =
  /^((many )?thanks|thank you|((kind|best) )?regards|best wishes|cheers|sent from my .+)[,.!]?$/;

/** A title and a date may stand above a spreadsheet's header row. */
const MAX_HEADER_INDEX = 5;

interface Header {
  rowIndex: number;
  nameIndex: number;
  keywordIndexes: number[];
}

function findHeader(rows: readonly string[][]): Header | null {
  for (const [rowIndex, row] of rows.slice(0, MAX_HEADER_INDEX + 1).entries()) {
    const cells = row.map(foldText);
    const nameIndex = cells.includes('name')
      ? cells.indexOf('name')
      : cells.findIndex((cell) => NAME_HEADER.test(cell));
    const keywordIndexes = cells.flatMap((cell, index) => (KEYWORD_HEADER.test(cell) ? [index] : []));
    // "Owner" alone further down is a likely item, so only the first row is a header without keywords.
    const isHeader = nameIndex >= 0 && (keywordIndexes.length > 0 || (rowIndex === 0 && rows.length > 1));
    if (isHeader) return { rowIndex, nameIndex, keywordIndexes };
  }
  return null;
}

function joinCells(row: readonly string[]): string {
  return row.filter(Boolean).join(', ');
}

/** Returns the rows of a mail's body. Without a sign-off the text is no mail, and "Hi vis" is an item. */
function findBodyRange(rows: readonly string[][]): { startIndex: number; endIndex: number } {
  const signOffIndex = rows.findIndex((row) => SIGN_OFF.test(foldText(joinCells(row))));
  if (signOffIndex < 1) return { startIndex: 0, endIndex: rows.length };
  return { startIndex: GREETING.test(foldText(rows[0]?.[0] ?? '')) ? 1 : 0, endIndex: signOffIndex };
}

function createSkippedItems(names: readonly string[], skipReason: SkipReason): PastedItem[] {
  return names.map((name) => ({ name, keywords: [], skipReason }));
}

/** Returns each row as its name followed by its keyword cells. */
function selectCells(rows: readonly string[][], header: Header | null): string[][] {
  if (header) {
    const headerRow = rows[header.rowIndex] ?? [];
    const lastKeywordIndex = Math.max(-1, ...header.keywordIndexes);
    // Keywords spill into the untitled columns to the right of their own.
    const isKeywordColumn = (index: number): boolean =>
      header.keywordIndexes.includes(index) ||
      (index > Math.max(lastKeywordIndex, header.nameIndex) && !headerRow[index]);
    return rows
      .slice(header.rowIndex + 1)
      .filter((row) => row.join() !== headerRow.join())
      .map((row) => [row[header.nameIndex] ?? '', ...row.filter((_, index) => isKeywordColumn(index))]);
  }
  const filledRows = rows.map((row) => row.filter((cell) => cell !== ''));
  const isNumbered = filledRows.every((row, index) => row.length > 1 && row[0] === String(index + 1));
  return isNumbered ? filledRows.map((row) => row.slice(1)) : filledRows;
}

function getSkipReason(item: PastedItem, existingNames: ReadonlySet<string>): SkipReason | null {
  if (existingNames.has(foldText(item.name))) return 'exists';
  if (item.name.length > LIMITS.listItemNameLength) return 'nameTooLong';
  if (item.keywords.some((keyword) => keyword.length > LIMITS.shortTextLength)) return 'keywordTooLong';
  return item.keywords.length > LIMITS.keywordsPerItem ? 'tooManyKeywords' : null;
}

/**
 * Reads a list pasted from a spreadsheet, mail or notes. A row is a name and then its keywords, after a tab or
 * a colon. Rows with one name merge, and each row that will not be added is returned with the reason.
 */
export function parsePastedList(
  text: string,
  commaMode: CommaMode | null,
  existingItems: readonly Pick<ListItem, 'name'>[],
): PastedItem[] {
  const allRows = splitPastedRows(text, commaMode);
  const { startIndex, endIndex } = findBodyRange(allRows);
  const rows = allRows.slice(startIndex, endIndex);
  const header = commaMode === 'items' ? null : findHeader(rows);
  const headings = rows.slice(0, header ? header.rowIndex + 1 : 0).map(joinCells);

  const itemsByName = new Map<string, PastedItem>();
  for (const [firstCell = '', ...keywordCells] of selectCells(rows, header)) {
    if (firstCell.endsWith(':') && keywordCells.length === 0) {
      headings.push(firstCell);
      continue;
    }
    const hasColumns = commaMode === null && keywordCells.length > 0;
    const [nameText = '', ...colonParts] = hasColumns ? [firstCell] : firstCell.split(/:(?![\d/])/);
    const name = collapseSpaces(nameText).replace(/ ?[,;:]$/, '');
    if (name === '') continue;
    const item = itemsByName.get(foldText(name)) ?? { name, keywords: [], skipReason: null };
    item.keywords.push(...[...colonParts, ...keywordCells].flatMap(splitKeywords));
    itemsByName.set(foldText(name), item);
  }

  const existingNames = new Set(existingItems.map((item) => foldText(item.name)));
  const items = [...itemsByName.values()].map((item) => ({
    ...item,
    keywords: deduplicateKeywords(item.keywords),
  }));
  return [
    ...createSkippedItems(allRows.slice(0, startIndex).map(joinCells), 'mailText'),
    ...createSkippedItems(headings, 'heading'),
    ...items.map((item) => ({ ...item, skipReason: getSkipReason(item, existingNames) })),
    ...createSkippedItems(allRows.slice(endIndex).map(joinCells), 'mailText'),
  ];
}
