import type { ListItem, ListKind } from '../../src/domain/records';

/** Builds a record without storing it. Its ID is its name, so that an assertion reads as the user would. */
export function buildListItem(kind: ListKind, name: string, overrides: Partial<ListItem> = {}): ListItem {
  const defaults = { keywords: [], color: '#2F88FF', order: 0, isDone: false, updatedAt: 0, deletedAt: null };
  return { id: name, kind, name, ...defaults, ...overrides };
}
