import { formatClockDuration, formatCount, formatDuration } from '../../../src/utils/format';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [5400, '90:00'],
])('formatClockDuration(%i) is %s', (totalSeconds, expectedText) => {
  expect(formatClockDuration(totalSeconds)).toBe(expectedText);
});

test.each([
  [0, '0 s'],
  [59, '59 s'],
  [240, '4 min'],
  [205, '3 min 25 s'],
])('formatDuration(%i) is %s', (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});

test.each([
  [0, '0 moves'],
  [1, '1 move'],
  [7, '7 moves'],
])('formatCount(%i) is %s', (count, expectedText) => {
  expect(formatCount(count, 'move')).toBe(expectedText);
});
