import { isRightToLeft } from './textDirection';

test.each([
  ['تسرب في السقف', true],
  ['#7 סדק בקיר', true],
  ['Leak in المطبخ', false],
  ['Трещина סדק', false],
  ['12 / 4', false],
  ['', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
