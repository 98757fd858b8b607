import { getThumbnailSize } from './thumbnail-size';

it.each([
  ['a landscape photo', 2048, 1536, { width: 240, height: 180 }],
  ['a portrait photo', 1536, 2048, { width: 210, height: 280 }],
  ['a panorama', 2048, 10, { width: 240, height: 120 }],
  ['a long screenshot', 10, 2048, { width: 168, height: 280 }],
  ['a video without dimensions', null, null, { width: 240, height: 135 }],
])('reserves space for %s', (_description, width, height, expectedSize) => {
  expect(getThumbnailSize({ width, height })).toEqual(expectedSize);
});
