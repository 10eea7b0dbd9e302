import { formatCount } from '../../domain/formatQuantities';
import type { TrashItem } from '../../domain/trashItem';

export function getItemName(item: TrashItem): string {
  return item.entity === 'visit' ? item.visitName : `Finding #${item.sequenceNumber}`;
}

export function getItemTitle(item: TrashItem): string {
  return item.entity === 'visit' ? item.visitName : `#${item.sequenceNumber} ${item.title}`;
}

export function getItemDescription(item: TrashItem): string {
  if (item.entity === 'visit') return `Visit with ${formatCount(item.findingCount, 'finding')}`;
  return item.visitName === '' ? 'From a deleted visit' : item.visitName;
}

export function getRestoreDescription(item: TrashItem): string {
  if (item.entity === 'visit') return 'Its findings come back too.';
  return item.isVisitDeleted ? 'Its deleted visit comes back too.' : `It goes back to ${item.visitName}.`;
}

export function getPermanentDeletionMessage(item: TrashItem): string {
  const content =
    item.entity === 'visit'
      ? `This visit and its ${formatCount(item.findingCount, 'finding')}`
      : 'This finding';
  return `${content} will be erased from this phone, with any photos and voice notes. This can’t be undone.`;
}
