import type { Point } from '../markup/geometry';

/** The points of one touch, from the finger's landing to its lifting. */
export type Stroke = readonly Point[];

export const SIGNATURE_STROKE_WIDTH = 2.5;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Curves through the midpoints of the samples. A tap becomes a short line, which a round cap draws as a dot. */
function createStrokePath(stroke: Stroke): string {
  const segments = stroke.map((point, index) => {
    const next = stroke[index + 1];
    const move = index === 0 ? `M${formatPoint(point)}` : '';
    if (!next) return `${move}L${formatPoint({ x: point.x + 0.1, y: point.y })}`;
    return `${move}Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return segments.join('');
}

/** Returns SVG path data, which both the pad and the saved image draw. */
export function createSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(createStrokePath).join('');
}
