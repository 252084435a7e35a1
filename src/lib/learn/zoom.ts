// Zoom levels of the infographic viewer. At MIN_ZOOM the image is as wide as the screen.
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 3;
export const ZOOM_STEP = 0.5;

export interface Point {
  x: number;
  y: number;
}

/**
 * Returns the scroll offset that keeps the same content under `focalPoint`, a position in the
 * viewport, after the content's size is multiplied by `scale`.
 */
export function calculateZoomedOffset(offset: Point, focalPoint: Point, scale: number): Point {
  return {
    x: Math.max(0, (offset.x + focalPoint.x) * scale - focalPoint.x),
    y: Math.max(0, (offset.y + focalPoint.y) * scale - focalPoint.y),
  };
}
