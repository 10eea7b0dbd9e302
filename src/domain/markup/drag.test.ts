import fc from 'fast-check';

import type { Shape } from '../records';
import { applyDrag, NEW_SHAPE_INDEX, putShape, startDrag, type Tool } from './drag';
import { decodePoints, getBoundingRect } from './geometry';

const SHEET = { width: 1000, height: 500 };
const ARROW: Shape = { type: 'arrow', points: [0.1, 0.2, 0.5, 0.2], color: '#F02B2B', strokeWidth: 0.009 };
const CIRCLE: Shape = { ...ARROW, type: 'circle', points: [0.6, 0.4, 0.9, 0.8] };
const LABEL: Shape = { ...ARROW, type: 'label', points: [0, 1], text: 'Leak' };
const SHAPES = [
  ...[ARROW, CIRCLE].map((shape) => ({ shape, bounds: getBoundingRect(decodePoints(shape.points, SHEET)) })),
  { shape: LABEL, bounds: { x: 0, y: 440, width: 200, height: 60 } },
];

type Position = [x: number, y: number];

function performDrag(tool: Tool, selectedIndex: number | null, [x, y]: Position, [endX, endY]: Position) {
  const drag = startDrag(
    { shapes: SHAPES, selectedIndex, tool, color: '#FFFFFF', sheet: SHEET, tolerance: 40 },
    { x, y },
  );
  return drag && { index: drag.index, ...applyDrag(drag, drag.shape, { x: endX, y: endY }, SHEET) };
}

test.each<[string, Tool, number | null, Position, Position, object]>([
  [
    'draws over a shape that is not selected',
    'arrow',
    null,
    [300, 100],
    [400, 200],
    { index: NEW_SHAPE_INDEX, points: [0.3, 0.2, 0.4, 0.4] },
  ],
  [
    'draws freehand over a selected shape',
    'path',
    0,
    [300, 100],
    [400, 200],
    { index: NEW_SHAPE_INDEX, type: 'path' },
  ],
  [
    'moves the selected shape with a drawing tool',
    'arrow',
    0,
    [300, 110],
    [400, 160],
    { index: 0, points: [0.2, 0.3, 0.6, 0.3] },
  ],
  [
    'stops a moved shape at the edge, unchanged in size',
    'select',
    null,
    [300, 100],
    [-500, 100],
    { points: [0, 0.2, 0.4, 0.2] },
  ],
  [
    'moves a circle from its inside',
    'select',
    null,
    [750, 300],
    [650, 300],
    { index: 1, points: [0.5, 0.4, 0.8, 0.8] },
  ],
  [
    'moves the tip of an arrow without a jump',
    'select',
    0,
    [510, 110],
    [610, 210],
    { points: [0.1, 0.2, 0.6, 0.4] },
  ],
  [
    'resizes a circle from the opposite corner',
    'circle',
    1,
    [600, 200],
    [500, 100],
    { points: [0.5, 0.2, 0.9, 0.8] },
  ],
  ['does not collapse a circle', 'select', 1, [900, 400], [0, 0], { points: [0.6, 0.4, 0.612, 0.424] }],
  [
    'moves a label from where it is drawn',
    'label',
    null,
    [100, 470],
    [200, 470],
    { index: 2, points: [0.2, 0.94] },
  ],
  ['enlarges a label by its corner', 'label', 2, [200, 500], [300, 530], { strokeWidth: 0.018 }],
])('%s', (_, tool, selectedIndex, start, end, expected) => {
  expect(performDrag(tool, selectedIndex, start, end)).toMatchObject(expected);
});

test('selecting nothing leaves the finger to pan', () => {
  expect(performDrag('select', 0, [300, 300], [400, 300])).toBeNull();
});

test('no drag puts a point outside the photo', () => {
  const position = fc.tuple(fc.integer({ min: -200, max: 1200 }), fc.integer({ min: -200, max: 700 }));
  const tool = fc.constantFrom<Tool>('select', 'arrow', 'circle', 'path', 'label');
  fc.assert(
    fc.property(tool, fc.constantFrom(null, 0, 1, 2), position, position, (...parameters) => {
      const points = performDrag(...parameters)?.points ?? [];
      expect(points.filter((fraction) => !(fraction >= 0 && fraction <= 1))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('a stroke is appended after one that its scene did not hold yet', () => {
  const scene = {
    shapes: [],
    selectedIndex: null,
    tool: 'path',
    color: '#FFFFFF',
    sheet: SHEET,
    tolerance: 40,
  } as const;
  const drag = startDrag(scene, { x: 0, y: 0 });
  expect(drag && putShape([ARROW], drag.index, drag.shape)).toMatchObject([ARROW, { type: 'path' }]);
});
