/** Zoom and pan of a photo that is fitted into a frame. These are worklets, each defined before its first use. */
import { clampNumber, type Point, type Size } from './geometry';

/** `x` and `y` are the offset of the photo's centre from the frame's centre, in points. */
export interface Viewport extends Point {
  zoom: number;
}

export interface ViewportLayout {
  frame: Size;
  sheet: Size;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 8;

/** Returns the points on screen that one sheet unit covers. */
export function getSheetScale({ frame, sheet }: ViewportLayout, zoom: number): number {
  'worklet';
  return Math.min(frame.width / sheet.width, frame.height / sheet.height) * zoom;
}

/** Shifts the photo, stopping where its edge would come inside the frame. */
export function panViewport(layout: ViewportLayout, viewport: Viewport, change: Point): Viewport {
  'worklet';
  const scale = getSheetScale(layout, viewport.zoom);
  const maxX = Math.max(0, (layout.sheet.width * scale - layout.frame.width) / 2);
  const maxY = Math.max(0, (layout.sheet.height * scale - layout.frame.height) / 2);
  return {
    zoom: viewport.zoom,
    x: clampNumber(viewport.x + change.x, -maxX, maxX),
    y: clampNumber(viewport.y + change.y, -maxY, maxY),
  };
}

/** Multiplies the zoom by `factor`, keeping the part of the photo at the frame point `focus` in place. */
export function zoomViewport(
  layout: ViewportLayout,
  viewport: Viewport,
  factor: number,
  focus: Point,
): Viewport {
  'worklet';
  const zoom = clampNumber(viewport.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  const change = {
    x: (viewport.x + layout.frame.width / 2 - focus.x) * growth,
    y: (viewport.y + layout.frame.height / 2 - focus.y) * growth,
  };
  return panViewport(layout, { zoom, x: viewport.x, y: viewport.y }, change);
}

/** Converts a point in the frame to sheet units. The result can lie outside the photo. */
export function getSheetPoint(layout: ViewportLayout, viewport: Viewport, framePoint: Point): Point {
  'worklet';
  const scale = getSheetScale(layout, viewport.zoom);
  return {
    x: (framePoint.x - layout.frame.width / 2 - viewport.x) / scale + layout.sheet.width / 2,
    y: (framePoint.y - layout.frame.height / 2 - viewport.y) / scale + layout.sheet.height / 2,
  };
}
