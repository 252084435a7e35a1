import { calculateZoomedOffset } from './zoom';

const FOCAL_POINT = { x: 200, y: 300 };

it('keeps the content under the focal point in position', () => {
  expect(calculateZoomedOffset({ x: 0, y: 100 }, FOCAL_POINT, 2)).toEqual({ x: 200, y: 500 });
});

it('does not return a negative offset', () => {
  expect(calculateZoomedOffset({ x: 10, y: 10 }, FOCAL_POINT, 0.5)).toEqual({ x: 0, y: 0 });
});
