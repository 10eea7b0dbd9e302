import { LIMITS } from '../../constants/limits';
import type { Shape } from '../records';
import { parseRequiredText } from '../validateText';
import { DEFAULT_STROKE_WIDTH } from './drag';
import { encodePoints, type Point, type Size } from './geometry';

export function parseLabelText(value: string): string {
  return parseRequiredText(value, 'The label', LIMITS.shortTextLength);
}

/** Returns a shape of a standard size around `center`, for adding one without a drag. A label has no text yet. */
export function createShapeAt(
  type: 'arrow' | 'circle' | 'label',
  center: Point,
  color: string,
  sheet: Size,
): Shape {
  const radius = Math.min(sheet.width, sheet.height) / 6;
  const corners = [
    { x: center.x + radius, y: center.y - radius },
    { x: center.x - radius, y: center.y + radius },
  ];
  const points = encodePoints(type === 'label' ? [center] : corners, sheet);
  return { type, points, color, strokeWidth: DEFAULT_STROKE_WIDTH };
}
