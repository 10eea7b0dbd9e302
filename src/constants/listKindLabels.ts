import type { ListKind } from '../domain/records';

interface ListKindLabels {
  title: string;
  pluralTitle: string;
  singular: string;
  plural: string;
}

export const LIST_KIND_LABELS: Record<ListKind, ListKindLabels> = {
  area: { title: 'Area', pluralTitle: 'Areas', singular: 'area', plural: 'areas' },
  status: { title: 'Status', pluralTitle: 'Statuses', singular: 'status', plural: 'statuses' },
  owner: { title: 'Owner', pluralTitle: 'Owners', singular: 'owner', plural: 'owners' },
  category: { title: 'Category', pluralTitle: 'Categories', singular: 'category', plural: 'categories' },
};
