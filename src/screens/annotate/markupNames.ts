import { markupColors } from '../../constants/theme';
import type { Shape, ShapeType } from '../../domain/records';

export const COLOR_OPTIONS = [
  { name: 'Red', color: markupColors.red },
  { name: 'Yellow', color: markupColors.yellow },
  { name: 'Green', color: markupColors.green },
  { name: 'Blue', color: markupColors.blue },
  { name: 'White', color: markupColors.white },
] as const;

export const SHAPE_NAMES: Record<ShapeType, string> = {
  arrow: 'arrow',
  circle: 'circle',
  path: 'drawing',
  label: 'label',
};

/** Returns a description such as `Red arrow` or `Blue label “Leak”`. */
export function describeShape({ type, color, text }: Shape): string {
  const colorName = COLOR_OPTIONS.find((option) => option.color === color)?.name ?? 'Coloured';
  return `${colorName} ${SHAPE_NAMES[type]}${text === undefined ? '' : ` “${text}”`}`;
}
