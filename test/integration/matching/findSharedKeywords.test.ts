import { buildListItem } from '../../support/buildListItem';
import { findSharedKeywords } from '../../../src/domain/lists/findSharedKeywords';

const kitchen = buildListItem('area', 'Kitchen', { keywords: ['sink', 'hob'] });

test.each([
  ['a keyword in another case and number', buildListItem('area', 'Utility', { keywords: ['SINKS'] })],
  ['a name', buildListItem('area', 'Sink')],
])('a keyword is shared with %s', (_, otherItem) => {
  expect(findSharedKeywords(kitchen, [kitchen, otherItem])).toEqual([
    { keyword: 'sink', otherItemName: otherItem.name },
  ]);
});

test('items of different kinds share nothing', () => {
  const plumber = buildListItem('owner', 'Plumber', { keywords: ['sink'] });
  expect(findSharedKeywords(kitchen, [kitchen, plumber])).toEqual([]);
});
