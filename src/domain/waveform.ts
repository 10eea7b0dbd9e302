/** The number of levels that a voice note stores. */
export const STORED_LEVEL_COUNT = 64;

/** Returns `count` evenly spaced levels, each the peak of the `levels` that it covers. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.round(Math.max(0, ...levels.slice(start, end)) * 100) / 100;
  });
}
