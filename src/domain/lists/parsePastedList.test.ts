import { parsePastedList } from './parsePastedList';
import { type CommaMode, guessCommaMode } from './splitPastedRows';

/** Returns each item that `text` adds as "name=keyword+keyword". */
function listAdditions(text: string, commaMode: CommaMode | null = guessCommaMode(text)): string[] {
  return parsePastedList(text, commaMode, [])
    .filter((item) => item.skipReason === null)
    .map(({ name, keywords }) => (keywords.length === 0 ? name : `${name}=${keywords.join('+')}`));
}

test('pasted list: tabs, empty rows, CRLF, bullets and a repeated name give one Kitchen with two keywords', () => {
  expect(listAdditions('Kitchen\tsink; hob\r\n\r\n\t\r\n• Kitchen\r\n- KITCHEN \r\n')).toEqual([
    'Kitchen=sink+hob',
  ]);
});

test.each([
  ['one keyword in each column', 'Kitchen\tsink\thob\nHall\t\t'],
  ['a cell with a line break', 'Kitchen\t"sink\nhob"\nHall'],
  ['a header row', 'Area\tKeywords\nKitchen\tsink, hob\nHall'],
  ['a title above the header', 'Plot 4 rooms\n\nName\tKeywords\nKitchen\tsink, hob\nHall'],
  ['other columns in another order', 'Keywords\tFloor\tRoom\nsink, hob\t0\tKitchen\n\t0\tHall'],
  ['an empty first column', '\tKitchen\tsink, hob\n\tHall'],
  ['row numbers', '1\tKitchen\tsink, hob\n2\tHall'],
  ['CSV', '\ufeff"Kitchen","sink, hob"\rHall,'],
  ['CSV with semicolons', 'sep=;\nName;Keywords\nKitchen;sink, hob\nHall;'],
  ['a Markdown table', '| Name | Keywords |\n|---|---|\n| Kitchen | sink, hob |\n| Hall | |'],
  ['a quoted mail with a heading', '> Ground floor:\n> 1. Kitchen: sink, hob\n> 2) Hall'],
  ['a word processor’s bullets', '\uf0b7\tKitchen: sink, hob\no\tHall'],
  ['Markdown emphasis in a code fence', '```\n- **Kitchen**: sink, hob\n- Hall\n```'],
  ['CSV with a tab inside a cell', 'Kitchen,"sink\thob"\nHall'],
  ['a whole mail', 'Hi Sam,\n\nRooms:\n- Kitchen: sink, hob\n- Hall\n\nThanks,\nJo\nSent from my phone'],
  ['keywords after a dash', 'Kitchen – sink, hob\nHall'],
  ['keywords in brackets', 'Kitchen (sink, hob)\nHall'],
  ['a colon without a space', 'Kitchen:sink,hob\nHall'],
  ['a Markdown heading and emoji ticks', '# Ground floor\n✅ Kitchen: sink, hob\n✅ Hall'],
  ['checkboxes', '- [ ] Kitchen: sink; hob\n☑ Hall'],
  ['a name repeated with more keywords', 'Kitchen\tsink\nHall\nkitchen\thob; Sinks'],
])('reads %s', (_, text) => {
  expect(listAdditions(text)).toEqual(['Kitchen=sink+hob', 'Hall']);
});

test.each([
  '1.01 Store',
  '-1 Car park',
  '"A" block',
  '12" duct',
  'Level 1 - East',
  'Bedroom (rear)',
  'Hi vis',
  'Ramp 1:12',
  '#12 Store',
  '101',
  '厨房',
  'J. Smith',
])('keeps the name %j as typed', (name) => {
  expect(listAdditions(`${name}\nHall`)).toEqual([name, 'Hall']);
});

test('one line with commas is several items', () => {
  expect(listAdditions('Kitchen, Hall, and Roof')).toEqual(['Kitchen', 'Hall', 'Roof']);
});

test('commas can be part of a name', () => {
  expect(listAdditions('Acme, Inc.\nRoofer', 'name')).toEqual(['Acme, Inc.', 'Roofer']);
});

test.each([
  ['exists', 'CAFE'],
  ['heading', 'Upstairs:'],
  ['nameTooLong', 'x'.repeat(61)],
  ['keywordTooLong', `Hall\t${'x'.repeat(201)}`],
  ['tooManyKeywords', `Hall\t${Array.from({ length: 201 }, (_, index) => index).join()}`],
])('reports a row that is skipped as %s', (skipReason, text) => {
  expect(parsePastedList(text, null, [{ name: 'Café' }])).toMatchObject([{ skipReason }]);
});

test('blank text adds nothing', () => {
  expect(parsePastedList(' \n\t\n---\n•', null, [])).toEqual([]);
});
