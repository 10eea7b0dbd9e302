import { buildListItem } from '../../support/buildListItem';
import { findSharedKeywords } from '../../../src/domain/lists/findSharedKeywords';
import { parseItemName, parseKeywords } from '../../../src/domain/lists/listItemDetails';
import { getTemplateItemId } from '../../../src/domain/lists/planTemplate';
import { matchListItems } from '../../../src/domain/matchListItems';
import type { ListItem } from '../../../src/domain/records';
import { LIST_TEMPLATES } from '../../../src/constants/listTemplates';

function getItems(templateId: string): ListItem[] {
  const items = LIST_TEMPLATES.find((template) => template.id === templateId)?.items ?? [];
  return items.map((item) => buildListItem(item.kind, item.name, item));
}

describe.each(LIST_TEMPLATES)('$name', ({ id }) => {
  const items = getItems(id);

  test('no keyword is shared within a kind', () => {
    expect(items.flatMap((item) => findSharedKeywords(item, items))).toEqual([]);
  });

  test('every item passes the editor’s validation unchanged', () => {
    const parsedItems = items.map((item) => ({
      ...item,
      name: parseItemName(item.name),
      keywords: parseKeywords(item.keywords),
    }));
    expect(parsedItems).toEqual(items);
  });

  test('item IDs are distinct', () => {
    expect(new Set(items.map(getTemplateItemId)).size).toBe(items.length);
  });

  test.each([
    'Socket fixed at an angle',
    'Fire door wedged, found closed later',
    'Completed paintwork is patchy',
    'No further action taken by the builder',
    'Sash closed out of square',
    'Gap showing now. Complete before handover',
  ])('closed by mistake: %j is not signed off', (text) => {
    expect(matchListItems(text, items).statusId).not.toBe('Signed off');
  });
});

test.each([
  ['general-building', 'Gutter leaking at the corner', 'Roof, Open, Roofer, Gutters & drains'],
  ['general-building', 'Basement smoke detector missing', 'Basement, Open, Building manager, Fire safety'],
  ['general-building', 'Kitchen faucet leak now fixed', 'Kitchen, Signed off, Plumber, Plumbing'],
  [
    'general-building',
    'Monitor mould in the cellar',
    'Basement, Monitor, Main contractor, Damp & insulation',
  ],
  ['general-building', 'Machine room: sheave worn', 'Plant room, Open, Lift engineer, Lifts & elevators'],
  ['general-building', 'Provide GFI in the laundry', 'Utility room, Open, Electrician, Electrical'],
  ['snagging', 'Master bed window handle stiff', 'Bedroom 1, Open, Glazier, Windows & glazing'],
  ['safety-walk', 'Operative on the roof not clipped on', 'Roof, Open, Supervisor, Work at height'],
  ['snagging', 'Bedroom two skirting board loose', 'Bedroom 2, Open, Carpenter, Joinery'],
  ['snagging', 'Ensuite grout cracked', 'En suite, Open, Tiler, Floors & tiling'],
  ['snagging', 'Lounge outlet not working', 'Living room, Open, Electrician, Electrical'],
  ['snagging', 'Kitchen drawer front scratched', 'Kitchen, Open, Kitchen fitter, Fittings & appliances'],
  ['safety-walk', 'Scaffold toe boards missing', 'Scaffold, Open, Scaffolder, Work at height'],
  ['safety-walk', 'Driver in the yard not wearing hi-vis', 'Yard, Open, Supervisor, PPE'],
  ['safety-walk', 'Warehouse fire exit blocked', 'Warehouse, Open, Safety officer, Fire safety'],
])('%s fills %j as %s', (templateId, text, expected) => {
  expect(Object.values(matchListItems(text, getItems(templateId))).join(', ')).toBe(expected);
});
