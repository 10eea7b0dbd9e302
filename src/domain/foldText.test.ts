import { foldText } from './foldText';

test.each([
  ['Café CRÈME', 'cafe creme'],
  ['Łukasz Søren Straße İzmir', 'lukasz soren strasse izmir'],
  ['O’Brien’s “bay”', `o'brien's "bay"`],
  ['  two\t\r\nlines\u00a0here ', 'two lines here'],
  ['50% of #12_a, 5 m²', '50% of #12_a, 5 m2'],
  ['مَطْبَخ', 'مطبخ'],
  ['ガス 주방 厨房', 'ガス 주방 厨房'],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
