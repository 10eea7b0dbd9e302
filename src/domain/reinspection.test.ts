import { getReinspectionName } from './reinspection';

test.each([
  ['Plot 14', 'Plot 14, re-inspection'],
  ['Plot 14, re-inspection', 'Plot 14, re-inspection 2'],
  ['Plot 14, re-inspection 9', 'Plot 14, re-inspection 10'],
])('"%s" is followed by "%s"', (previousName, expected) => {
  expect(getReinspectionName(previousName)).toBe(expected);
});

test('a name at the limit is shortened between whole characters', () => {
  expect(getReinspectionName('🏠'.repeat(40))).toBe(`${'🏠'.repeat(32)}, re-inspection`);
});
