import { isNull } from 'drizzle-orm';

import type { ListItem } from '../../domain/records';
import type { Connection } from '../Database';
import { listItems } from '../schema';
import { selectRecords } from './records';

const cacheByConnection = new WeakMap<Connection, { tableVersion: number; items: readonly ListItem[] }>();

/**
 * Returns the live items of all four lists, in list order. It returns the same array until the table changes,
 * so that Save does not parse and compile every keyword again.
 */
export async function getListItems(connection: Connection): Promise<readonly ListItem[]> {
  const tableVersion = connection.getTableVersion('list_items');
  const cache = cacheByConnection.get(connection);
  if (cache?.tableVersion === tableVersion) return cache.items;

  const items = await selectRecords(connection, 'listItem', {
    where: isNull(listItems.deletedAt),
    orderBy: [listItems.order, listItems.id],
  });
  cacheByConnection.set(connection, { tableVersion, items });
  return items;
}
