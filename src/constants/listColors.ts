import { listItemColors } from './theme';

const COLOR_VALUES: readonly string[] = Object.values(listItemColors);

/** Returns the colour of a new item at `order`, so that neighbours in a list differ. */
export function getDefaultListColor(order: number): string {
  return COLOR_VALUES[order % COLOR_VALUES.length] ?? listItemColors.grey;
}
