import { resampleLevels } from './waveform';

test.each([
  ['keeps the peak of each span', [0.1, 0.9, 0.2, 0.333], 2, [0.9, 0.33]],
  ['repeats levels when there are too few', [0.2, 0.6], 4, [0.2, 0.2, 0.6, 0.6]],
  ['is flat without levels', [], 2, [0, 0]],
])('resampleLevels %s', (_name, levels, count, expected) => {
  expect(resampleLevels(levels, count)).toEqual(expected);
});
