import type { TemplateItem } from '../../constants/templates/defineItems';
import { foldText } from '../foldText';
import { getPhraseIndex } from '../matching/phraseIndex';
import { getPhraseKey } from '../matching/tokenizeText';
import type { ListItem } from '../records';

/** Every phone derives the same ID, so that sync holds one "Kitchen". Renaming a template item changes it. */
export function getTemplateItemId({ kind, name }: Pick<TemplateItem, 'kind' | 'name'>): string {
  return `${kind}-${foldText(name).replace(/[^a-z0-9]+/g, '-')}`;
}

/** Returns the template items that `liveItems` lack. An item that was renamed still counts as present. */
export function getMissingItems(
  templateItems: readonly TemplateItem[],
  liveItems: readonly ListItem[],
): TemplateItem[] {
  const ids = new Set(liveItems.map((item) => item.id));
  const names = new Set(liveItems.map((item) => `${item.kind} ${foldText(item.name)}`));
  return templateItems.filter(
    (item) => !ids.has(getTemplateItemId(item)) && !names.has(`${item.kind} ${foldText(item.name)}`),
  );
}

/** Returns the keywords of `item` that no live item of its kind has, since a shared keyword would tie. */
export function getUnusedKeywords(item: TemplateItem, liveItems: readonly ListItem[]): string[] {
  if (liveItems.length === 0) return item.keywords;
  const { itemsByKey } = getPhraseIndex(liveItems);
  return item.keywords.filter(
    (keyword) => !itemsByKey.get(getPhraseKey(keyword))?.some(({ kind }) => kind === item.kind),
  );
}
