import { LIMITS } from '../../constants/limits';
import { AppError } from '../errors';
import { foldText } from '../foldText';
import { formatNumber } from '../formatQuantities';
import { getPhraseKey } from '../matching/tokenizeText';
import type { ListItem, ListKind } from '../records';
import { parseRequiredText } from '../validateText';

export type ListItemDetails = Pick<ListItem, 'name' | 'keywords' | 'color' | 'isDone'>;

export function getItemsOfKind<Item extends Pick<ListItem, 'kind'>>(
  items: readonly Item[],
  kind: ListKind,
): Item[] {
  return items.filter((item) => item.kind === kind);
}

/** Returns the `order` that puts a new item after all of `siblings`. */
export function getNextOrder(siblings: readonly Pick<ListItem, 'order'>[]): number {
  return siblings.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Drops blank keywords, and those that match the same words as an earlier one. */
export function deduplicateKeywords(keywords: readonly string[]): string[] {
  const keywordsByKey = new Map<string, string>();
  for (const keyword of keywords.map(collapseSpaces)) {
    const key = getPhraseKey(keyword) || keyword;
    if (keyword !== '' && !keywordsByKey.has(key)) keywordsByKey.set(key, keyword);
  }
  return [...keywordsByKey.values()];
}

/** Splits typed or pasted keywords at commas, semicolons, bars, tabs and line breaks. */
export function splitKeywords(text: string): string[] {
  return deduplicateKeywords(text.split(/[,;|\t\r\n，；、،]/));
}

/** Returns the stored form of `name`, or throws an `AppError` when it is blank or too long. */
export function parseItemName(name: string): string {
  return parseRequiredText(collapseSpaces(name), 'The name', LIMITS.listItemNameLength);
}

/** Returns the stored form of `keywords`, or throws an `AppError` when they exceed a limit. */
export function parseKeywords(keywords: readonly string[]): string[] {
  const distinctKeywords = deduplicateKeywords(keywords);
  const longKeyword = distinctKeywords.find((keyword) => keyword.length > LIMITS.shortTextLength);
  if (longKeyword !== undefined) {
    throw new AppError(
      'invalidKeywords',
      `Keyword length ${longKeyword.length} exceeds ${LIMITS.shortTextLength}`,
      {
        userMessage: `A keyword can have up to ${LIMITS.shortTextLength} characters. Separate keywords with commas.`,
      },
    );
  }
  const keywordCount = distinctKeywords.length;
  if (keywordCount > LIMITS.keywordsPerItem) {
    throw new AppError('invalidKeywords', `Keyword count ${keywordCount} exceeds ${LIMITS.keywordsPerItem}`, {
      userMessage: `An item can have up to ${LIMITS.keywordsPerItem} keywords. This one has ${formatNumber(keywordCount)}.`,
    });
  }
  return distinctKeywords;
}

/** Names that differ only in case, accents or spacing are the same name. */
function findItemByName(siblings: readonly ListItem[], name: string): ListItem | undefined {
  const foldedName = foldText(name);
  return siblings.find((item) => foldText(item.name) === foldedName);
}

export function assertNameIsUnique(siblings: readonly ListItem[], name: string): void {
  const duplicate = findItemByName(siblings, name);
  if (duplicate) {
    throw new AppError('duplicateName', `List item "${duplicate.id}" already has the name "${name}"`, {
      userMessage: `“${duplicate.name}” is already in this list.`,
    });
  }
}

export function assertListCapacity(itemCount: number): void {
  if (itemCount > LIMITS.itemsPerList) {
    throw new AppError('listFull', `Item count ${itemCount} exceeds ${LIMITS.itemsPerList}`, {
      userMessage: `A list can have up to ${formatNumber(LIMITS.itemsPerList)} items. This would make ${formatNumber(itemCount)}.`,
    });
  }
}
