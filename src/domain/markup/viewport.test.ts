import { FITTED_VIEWPORT, getSheetPoint, MAX_ZOOM, panViewport, zoomViewport } from './viewport';

const LAYOUT = { frame: { width: 400, height: 600 }, sheet: { width: 1000, height: 750 } };

test('zooming keeps the focused part of the photo under the fingers', () => {
  const focus = { x: 120, y: 330 };
  const viewport = zoomViewport(LAYOUT, FITTED_VIEWPORT, 5, focus);
  expect(getSheetPoint(LAYOUT, viewport, focus)).toEqual(getSheetPoint(LAYOUT, FITTED_VIEWPORT, focus));
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('a pinch by %d stops at the zoom %d', (factor, zoom) => {
  expect(zoomViewport(LAYOUT, FITTED_VIEWPORT, factor, { x: 0, y: 0 }).zoom).toBe(zoom);
});

test('panning stops at the edge, and leaves an axis that fits centred', () => {
  expect(panViewport(LAYOUT, { zoom: 1.5, x: 0, y: 0 }, { x: 900, y: 900 })).toEqual({
    zoom: 1.5,
    x: expect.closeTo(100),
    y: 0,
  });
});
