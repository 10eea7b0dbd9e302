/** The colours that a list item can take. An item stores the value, which is only ever drawn as a marker. */
export const LIST_COLORS = {
  teal: '#1B6B82',
  blue: '#2563EB',
  violet: '#7C3AED',
  pink: '#BE185D',
  red: '#B91C1C',
  orange: '#C2410C',
  amber: '#B45309',
  olive: '#4D7C0F',
  green: '#047857',
  grey: '#6B645F',
} as const;

const COLOR_VALUES: readonly string[] = Object.values(LIST_COLORS);

/** Returns the colour of a new item at `order`, so that neighbours in a list differ. */
export function getDefaultListColor(order: number): string {
  return COLOR_VALUES[(order * 3) % COLOR_VALUES.length] ?? LIST_COLORS.teal;
}
