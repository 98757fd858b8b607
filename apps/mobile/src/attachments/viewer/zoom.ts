export interface Size {
  width: number;
  height: number;
}

/** The image is scaled about the viewport's centre, then moved by `x` and `y`. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const FITTED_ZOOM = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
/** A pinch may shrink the image below its fitted size, and it springs back on release. */
const MIN_PINCH_SCALE = 0.6;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Changes the scale, and keeps the pixel under `focus`, a point in the viewport, where it is. */
export function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampValue(requestedScale, MIN_PINCH_SCALE, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

/** The nearest zoom at which the image is at least fitted, and no edge is pulled into the viewport. */
export function constrainZoom(zoom: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  if (zoom.scale <= 1) return FITTED_ZOOM;
  const fittedScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fittedScale * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fittedScale * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}
