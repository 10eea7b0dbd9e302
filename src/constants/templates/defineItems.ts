import type { ListItem, ListKind } from '../../domain/records';
import { getDefaultListColor } from '../listColors';

export type TemplateItem = Pick<ListItem, 'kind' | 'name' | 'keywords' | 'color' | 'isDone'>;

export interface ListTemplate {
  id: string;
  name: string;
  description: string;
  items: readonly TemplateItem[];
}

/** Comma-separated keywords, or several such lists to join. */
type Vocabulary = string | readonly string[];

export function splitVocabulary(vocabulary: Vocabulary): string[] {
  return [vocabulary]
    .flat()
    .flatMap((list) => list.split(','))
    .map((keyword) => keyword.trim());
}

/** Returns an item of `kind` for each entry of `vocabularyByName`, in order. */
export function defineItems(kind: ListKind, vocabularyByName: Record<string, Vocabulary>): TemplateItem[] {
  return Object.entries(vocabularyByName).map(([name, vocabulary], order) => ({
    kind,
    name,
    keywords: splitVocabulary(vocabulary),
    color: getDefaultListColor(order),
    isDone: false,
  }));
}
