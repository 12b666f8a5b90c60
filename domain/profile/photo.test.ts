import { calculateSquareCrop } from './photo';

it.each([
  ['landscape', { width: 4000, height: 3000 }, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  ['portrait', { width: 300, height: 401 }, { originX: 0, originY: 50, width: 300, height: 300 }],
  ['square', { width: 64, height: 64 }, { originX: 0, originY: 0, width: 64, height: 64 }],
])('crops the centre of a %s image', (_shape, size, expectedCrop) => {
  expect(calculateSquareCrop(size)).toEqual(expectedCrop);
});
