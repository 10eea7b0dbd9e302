import { getDefaultListColor } from '../../constants/listColors';
import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { putRecords, updateRecords } from '../../db/queries/records';
import { foldText } from '../../domain/foldText';
import {
  assertListCapacity,
  assertNameIsUnique,
  getItemsOfKind,
  getNextOrder,
  type ListItemDetails,
  parseItemName,
  parseKeywords,
} from '../../domain/lists/listItemDetails';
import type { ListItem, ListKind } from '../../domain/records';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

type NewListItem = Pick<ListItemDetails, 'name'> & Partial<ListItemDetails>;

async function getSiblings(connection: Connection, kind: ListKind): Promise<ListItem[]> {
  return getItemsOfKind(await getListItems(connection), kind);
}

function buildListItem(context: ServiceContext, kind: ListKind, item: NewListItem, order: number): ListItem {
  return {
    id: context.createId(),
    kind,
    name: parseItemName(item.name),
    keywords: parseKeywords(item.keywords ?? []),
    color: item.color ?? getDefaultListColor(order),
    order,
    isDone: kind === 'status' && item.isDone === true,
    updatedAt: context.clock.getTime(),
    deletedAt: null,
  };
}

/** Adds an item at the end of its list. A name that the list already has is refused. */
export function createListItem(
  context: ServiceContext,
  kind: ListKind,
  item: NewListItem,
): Promise<ListItem> {
  return context.database.write(async (connection) => {
    const siblings = await getSiblings(connection, kind);
    const record = buildListItem(context, kind, item, getNextOrder(siblings));
    assertNameIsUnique(siblings, record.name);
    assertListCapacity(siblings.length + 1);
    await putRecords(connection, 'listItem', [record]);
    return record;
  });
}

/** Adds `items` in one transaction, skipping names that the list already has, and returns the added count. */
export function createListItems(
  context: ServiceContext,
  kind: ListKind,
  items: readonly NewListItem[],
): Promise<number> {
  return context.database.write(async (connection) => {
    const siblings = await getSiblings(connection, kind);
    const firstOrder = getNextOrder(siblings);
    const names = new Set(siblings.map((item) => foldText(item.name)));
    const records: ListItem[] = [];
    for (const item of items) {
      if (names.has(foldText(item.name))) continue;
      names.add(foldText(item.name));
      records.push(buildListItem(context, kind, item, firstOrder + records.length));
    }
    assertListCapacity(siblings.length + records.length);
    await putRecords(connection, 'listItem', records);
    return records.length;
  });
}

export function updateListItem(context: ServiceContext, id: string, details: ListItemDetails): Promise<void> {
  return context.database.write(async (connection) => {
    const item = await requireRecord(connection, 'listItem', id);
    const name = parseItemName(details.name);
    // Sync can leave two items with one name, and each must stay editable under that name.
    if (foldText(name) !== foldText(item.name)) {
      assertNameIsUnique(await getSiblings(connection, item.kind), name);
    }
    const changes = {
      name,
      keywords: parseKeywords(details.keywords),
      color: details.color,
      isDone: item.kind === 'status' && details.isDone,
    };
    await updateRecords(connection, 'listItem', [id], changes, createUserWrite(context.clock.getTime()));
  });
}

/** Moves an item to `targetIndex` of its list. */
export function moveListItem(context: ServiceContext, id: string, targetIndex: number): Promise<void> {
  return context.database.write(async (connection) => {
    const item = await requireRecord(connection, 'listItem', id);
    const items = (await getSiblings(connection, item.kind)).filter((sibling) => sibling.id !== id);
    items.splice(Math.max(0, targetIndex), 0, item);

    // Renumbering a neighbour is an automatic write, so it never beats an edit to it on another phone.
    const renumberedItems = items.flatMap((sibling, order) =>
      sibling.order === order ? [] : [{ ...sibling, order, updatedAt: sibling.updatedAt + 1 }],
    );
    await putRecords(connection, 'listItem', renumberedItems);
    await updateRecords(connection, 'listItem', [id], {}, createUserWrite(context.clock.getTime()));
  });
}
