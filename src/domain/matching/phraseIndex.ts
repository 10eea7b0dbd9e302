import type { ListItem } from '../records';
import { getPhraseKey } from './tokenizeText';

export type MatchableItem = Pick<ListItem, 'id' | 'kind' | 'name' | 'keywords' | 'isDone'> &
  Partial<Pick<ListItem, 'deletedAt'>>;

export interface PhraseIndex {
  itemsByKey: ReadonlyMap<string, readonly MatchableItem[]>;
  maxKeyLength: number;
}

const indexCache = new WeakMap<readonly MatchableItem[], PhraseIndex>();

/** Outlives each index, so that an edit to one item does not tokenize the phrases of all the others again. */
const keysByPhrase = new Map<string, string>();

/** `getPhraseKey` for a stored name or keyword. The cache is never evicted, so do not pass typed text. */
export function getStoredPhraseKey(phrase: string): string {
  let key = keysByPhrase.get(phrase);
  if (key === undefined) {
    key = getPhraseKey(phrase);
    keysByPhrase.set(phrase, key);
  }
  return key;
}

/** Returns the distinct keys of the item's name and keywords, so a keyword equal to the name counts once. */
function getItemKeys(item: MatchableItem): ReadonlySet<string> {
  const keys = new Set([item.name, ...item.keywords].map(getStoredPhraseKey));
  keys.delete('');
  return keys;
}

/** Indexes the items that are not deleted. The result is cached by identity: never mutate `listItems`. */
export function getPhraseIndex(listItems: readonly MatchableItem[]): PhraseIndex {
  const cachedIndex = indexCache.get(listItems);
  if (cachedIndex) return cachedIndex;

  const itemsByKey = new Map<string, MatchableItem[]>();
  let maxKeyLength = 0;
  for (const item of listItems) {
    if (typeof item.deletedAt === 'number') continue;
    for (const key of getItemKeys(item)) {
      const items = itemsByKey.get(key);
      if (items) items.push(item);
      else itemsByKey.set(key, [item]);
      maxKeyLength = Math.max(maxKeyLength, key.length);
    }
  }
  const index = { itemsByKey, maxKeyLength };
  indexCache.set(listItems, index);
  return index;
}
