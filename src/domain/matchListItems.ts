import { isOutstanding } from './matching/isOutstanding';
import { getPhraseIndex, type MatchableItem, type PhraseIndex } from './matching/phraseIndex';
import { type Token, tokenizeText } from './matching/tokenizeText';
import type { ListFieldValues, ListKind } from './records';

/** An occurrence of an item's name or keyword at `tokens[startIndex..startIndex + tokenCount)`. */
interface Hit {
  item: MatchableItem;
  startIndex: number;
  tokenCount: number;
}

function findHits(tokens: readonly Token[], { itemsByKey, maxKeyLength }: PhraseIndex): Hit[] {
  const hits: Hit[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    let key = '';
    for (let index = startIndex; index < tokens.length && key.length < maxKeyLength; index += 1) {
      key += tokens[index]?.key ?? '';
      const items = itemsByKey.get(key);
      if (!items) continue;
      for (const item of items) hits.push({ item, startIndex, tokenCount: index + 1 - startIndex });
    }
  }
  return hits;
}

function getTokenIndexes({ startIndex, tokenCount }: Hit): number[] {
  return Array.from({ length: tokenCount }, (_, offset) => startIndex + offset);
}

/** Drops each hit of a done status that the note negates or defers. */
function omitOutstandingHits(hits: readonly Hit[], tokens: readonly Token[]): readonly Hit[] {
  if (!hits.some(({ item }) => item.isDone)) return hits;
  const hitIndexes = new Set(hits.flatMap(getTokenIndexes));
  return hits.filter(
    ({ item, startIndex, tokenCount }) =>
      !item.isDone || !isOutstanding(tokens, startIndex, startIndex + tokenCount, hitIndexes),
  );
}

/** Returns the IDs of the items with the most `hits`. A longer phrase takes its words from a shorter one. */
function getTopScorers(hits: readonly Hit[]): string[] {
  const claimLengthByTokenIndex = new Map<number, number>();
  const scoreById = new Map<string, number>();
  let topScore = 0;
  for (const hit of [...hits].sort((a, b) => b.tokenCount - a.tokenCount)) {
    const { item, tokenCount } = hit;
    const tokenIndexes = getTokenIndexes(hit);
    if (tokenIndexes.some((index) => (claimLengthByTokenIndex.get(index) ?? 0) > tokenCount)) continue;
    for (const index of tokenIndexes) claimLengthByTokenIndex.set(index, tokenCount);
    const score = (scoreById.get(item.id) ?? 0) + 1;
    scoreById.set(item.id, score);
    topScore = Math.max(topScore, score);
  }
  return [...scoreById].filter(([, score]) => score === topScore).map(([id]) => id);
}

/** Returns the IDs of the top scorers of each kind: none for no hit, and several for a tie. */
export function findTopListItems(
  text: string,
  listItems: readonly MatchableItem[],
): Record<ListKind, string[]> {
  const tokens = tokenizeText(text);
  const hits = omitOutstandingHits(findHits(tokens, getPhraseIndex(listItems)), tokens);
  const scoreKind = (kind: ListKind): string[] => getTopScorers(hits.filter((hit) => hit.item.kind === kind));
  return {
    area: scoreKind('area'),
    status: scoreKind('status'),
    owner: scoreKind('owner'),
    category: scoreKind('category'),
  };
}

function getOnlyId(ids: readonly string[]): string | null {
  return ids.length === 1 ? (ids[0] ?? null) : null;
}

/**
 * Scores each item by whole-word hits of its name and keywords in `text`. The top scorer of a kind fills that
 * kind's field, and a tie leaves it null. Case, accents, punctuation, a regular English plural and a spoken
 * number make no difference. A done status does not score where `text` negates or defers it.
 *
 * Phrases are compiled once for each `listItems` array, so pass the same array while the lists are unchanged.
 */
export function matchListItems(text: string, listItems: readonly MatchableItem[]): ListFieldValues {
  const { area, status, owner, category } = findTopListItems(text, listItems);
  return {
    areaId: getOnlyId(area),
    statusId: getOnlyId(status),
    ownerId: getOnlyId(owner),
    categoryId: getOnlyId(category),
  };
}
