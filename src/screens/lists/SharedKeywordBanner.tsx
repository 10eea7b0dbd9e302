import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { findDraftSharedKeywords } from '../../domain/lists/findSharedKeywords';
import { splitKeywords } from '../../domain/lists/listItemDetails';
import type { ListItem, ListKind } from '../../domain/records';

const MAX_NAMED_KEYWORDS = 3;

interface SharedKeywordBannerProps {
  id: string;
  kind: ListKind;
  name: string;
  keywordText: string;
  listItems: readonly ListItem[];
}

/** Warns while the user types a name or keyword that another item of the list has. */
export function SharedKeywordBanner(props: SharedKeywordBannerProps): ReactElement | null {
  const { id, kind, listItems } = props;
  const name = useDeferredValue(props.name);
  const keywordText = useDeferredValue(props.keywordText);
  const sharedKeywords = useMemo(
    () => findDraftSharedKeywords({ id, kind, name, keywords: splitKeywords(keywordText) }, listItems),
    [id, kind, name, keywordText, listItems],
  );
  if (sharedKeywords.length === 0) return null;

  const sentences = sharedKeywords
    .slice(0, MAX_NAMED_KEYWORDS)
    .map(({ keyword, otherItemName }) => `“${keyword.trim()}” also matches ${otherItemName}.`);
  const otherCount = sharedKeywords.length - sentences.length;
  if (otherCount > 0) sentences.push(`${otherCount} more ${otherCount === 1 ? 'is' : 'are'} shared too.`);
  sentences.push(`If a note fits both equally, the ${LIST_KIND_LABELS[kind].singular} is left empty.`);
  return <Banner tone="warning" message={sentences.join(' ')} />;
}
