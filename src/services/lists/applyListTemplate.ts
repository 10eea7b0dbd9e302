import type { ListTemplate } from '../../constants/templates/defineItems';
import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { getRecords, putRecords } from '../../db/queries/records';
import { assertListCapacity, getItemsOfKind, getNextOrder } from '../../domain/lists/listItemDetails';
import { getMissingItems, getTemplateItemId, getUnusedKeywords } from '../../domain/lists/planTemplate';
import { LIST_KINDS, type ListItem } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';

const OLDEST_UPDATED_AT = 0;

async function addMissingItems(
  connection: Connection,
  template: ListTemplate,
  updatedAt: number,
): Promise<number> {
  const liveItems = await getListItems(connection);
  const missingItems = getMissingItems(template.items, liveItems);
  const tombstones = await getRecords(connection, 'listItem', missingItems.map(getTemplateItemId));

  const records = LIST_KINDS.flatMap((kind) => {
    const siblings = getItemsOfKind(liveItems, kind);
    const additions = getItemsOfKind(missingItems, kind);
    if (additions.length > 0) assertListCapacity(siblings.length + additions.length);
    const firstOrder = getNextOrder(siblings);
    return additions.map((item, index): ListItem => {
      const id = getTemplateItemId(item);
      const tombstone = tombstones.find((record) => record.id === id);
      return {
        ...item,
        id,
        keywords: getUnusedKeywords(item, liveItems),
        order: firstOrder + index,
        updatedAt: tombstone ? Math.max(updatedAt, tombstone.updatedAt + 1) : updatedAt,
        deletedAt: null,
      };
    });
  });
  await putRecords(connection, 'listItem', records);
  return records.length;
}

/**
 * Fills the lists at onboarding, inside the caller's transaction. The items take the oldest `updatedAt`, so a
 * fresh phone never overwrites an item that was edited or deleted on another.
 */
export async function seedListTemplate(connection: Connection, template: ListTemplate): Promise<void> {
  await addMissingItems(connection, template, OLDEST_UPDATED_AT);
}

/** A user's edit: adds or revives the template's missing items, changes no other, and returns their count. */
export function applyListTemplate(context: ServiceContext, template: ListTemplate): Promise<number> {
  return context.database.write((connection) =>
    addMissingItems(connection, template, context.clock.getTime()),
  );
}
