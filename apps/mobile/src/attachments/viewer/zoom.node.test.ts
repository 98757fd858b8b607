import { constrainZoom, FITTED_ZOOM, scaleAroundPoint } from './zoom';

const viewport = { width: 400, height: 800 };
const landscapeImage = { width: 2000, height: 1000 };

it('keeps the focused corner in place while it scales', () => {
  const zoom = scaleAroundPoint(FITTED_ZOOM, 2, { x: 0, y: 0 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 400 });
});

it('limits the scale to 6', () => {
  expect(scaleAroundPoint(FITTED_ZOOM, 50, { x: 200, y: 400 }, viewport).scale).toBe(6);
});

it('stops a pan at the edge of the image', () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, landscapeImage, viewport).x).toBe(200);
});

it('centres the image on an axis where it is smaller than the viewport', () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 90 }, landscapeImage, viewport).y).toBe(0);
});

it('returns a shrunken image to its fitted size', () => {
  expect(constrainZoom({ scale: 0.7, x: 30, y: 30 }, landscapeImage, viewport)).toEqual(
    FITTED_ZOOM,
  );
});
