import { decodePoints, getBoundingRect } from '../../../domain/markup/geometry';
import type { MeasuredShape } from '../../../domain/markup/hitTest';
import type { Shape } from '../../../domain/records';
import type { DrawingContext } from './DrawingContext';
import { layoutLabel } from './layoutLabel';

export function measureShape(drawing: DrawingContext, shape: Shape): MeasuredShape {
  'worklet';
  if (shape.type !== 'label')
    return { shape, bounds: getBoundingRect(decodePoints(shape.points, drawing.sheet)) };
  const { paragraph, rect } = layoutLabel(drawing, shape);
  paragraph.dispose();
  return { shape, bounds: rect };
}
