import { getPhraseIndex, getStoredPhraseKey } from '../matching/phraseIndex';
import { getPhraseKey } from '../matching/tokenizeText';
import type { ListItem } from '../records';

/** A name or keyword that also belongs to another item of the same kind, so a note with it ties. */
export interface SharedKeyword {
  keyword: string;
  otherItemName: string;
}

type ItemPhrases = Pick<ListItem, 'id' | 'kind' | 'name' | 'keywords'>;

function findSharedPhrases(
  item: ItemPhrases,
  listItems: readonly ListItem[],
  getKey: (phrase: string) => string,
): SharedKeyword[] {
  const { itemsByKey } = getPhraseIndex(listItems);
  const sharedByKey = new Map<string, SharedKeyword>();
  for (const keyword of [item.name, ...item.keywords]) {
    const key = getKey(keyword);
    const otherItem = itemsByKey.get(key)?.find(({ id, kind }) => kind === item.kind && id !== item.id);
    if (otherItem && !sharedByKey.has(key)) sharedByKey.set(key, { keyword, otherItemName: otherItem.name });
  }
  return [...sharedByKey.values()];
}

/** Checks a stored item against `listItems`. */
export function findSharedKeywords(item: ListItem, listItems: readonly ListItem[]): SharedKeyword[] {
  return findSharedPhrases(item, listItems, getStoredPhraseKey);
}

/** Checks an item that is still being typed against `listItems`. */
export function findDraftSharedKeywords(draft: ItemPhrases, listItems: readonly ListItem[]): SharedKeyword[] {
  return findSharedPhrases(draft, listItems, getPhraseKey);
}
