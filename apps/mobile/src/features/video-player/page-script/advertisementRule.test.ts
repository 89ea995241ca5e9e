import { isAdvertisementDuration } from './advertisementRule';

it.each([
  [30, null],
  [119, null],
  [30, 300],
  [150, 300],
  [30, 8],
])('takes %p s of media for an advertisement when %p s are expected', (mediaSec, expectedSec) => {
  expect(isAdvertisementDuration(mediaSec, expectedSec)).toBe(true);
});

it.each([
  [172, null],
  [280, 300],
  [480, 300],
  [300, 30],
  [8, 8],
])('takes %p s of media for the content when %p s are expected', (mediaSec, expectedSec) => {
  expect(isAdvertisementDuration(mediaSec, expectedSec)).toBe(false);
});
