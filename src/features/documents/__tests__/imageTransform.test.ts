import { IDENTITY_TRANSFORM, panImage, zoomImage } from '../imageTransform';

const VIEWPORT = { width: 400, height: 800, imageAspectRatio: 0.5 };

it('keeps the focal point fixed while zooming', () => {
  expect(zoomImage(IDENTITY_TRANSFORM, 2, { x: 100, y: 200 }, VIEWPORT)).toEqual({
    x: 100,
    y: 200,
    scale: 2,
  });
});

it('never shrinks the image below its fitted size', () => {
  expect(zoomImage(IDENTITY_TRANSFORM, 0.5, { x: 0, y: 0 }, VIEWPORT).scale).toBe(1);
});

it('stops panning at the edges of a long screenshot', () => {
  const viewport = { ...VIEWPORT, imageAspectRatio: 0.125 };

  expect(panImage({ x: 0, y: 0, scale: 4 }, { x: 5000, y: 5000 }, viewport)).toEqual({
    x: 0,
    y: 1200,
    scale: 4,
  });
});
