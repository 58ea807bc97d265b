import { assert, integer, property } from 'fast-check';
import { getDayNumber, listMonthWeeks, shiftDay, shiftMonth } from '../../../src/utils/localDay';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

describe.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-15', -1, '2027-03-14'],
  ['2027-04-04', 1, '2027-04-05'],
  ['2027-09-04', 1, '2027-09-05'],
  ['2027-11-07', 1, '2027-11-08'],
  ['2028-01-01', 366, '2029-01-01'],
])('%s plus %i days is %s', (day, dayCount, expectedDay) => {
  test('by shiftDay', () => {
    expect(shiftDay(day, dayCount)).toBe(expectedDay);
  });

  test('by getDayNumber', () => {
    expect(getDayNumber(day) + dayCount).toBe(getDayNumber(expectedDay));
  });
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-01', 1, '2027-02'],
  ['2027-12', 1, '2028-01'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
});

describe('listMonthWeeks', () => {
  test.each([
    ['2027-02', 1, '2027-02-01', '2027-02-28'],
    ['2027-02', 0, '2027-01-31', '2027-03-06'],
    ['2027-01', 0, '2026-12-27', '2027-02-06'],
    ['2028-02', 6, '2028-01-29', '2028-03-03'],
  ])('%s with first weekday %i runs from %s to %s', (month, firstWeekday, firstDay, lastDay) => {
    const days = listMonthWeeks(month, firstWeekday).flat();
    expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
  });

  test('every grid has consecutive days in their weekday columns', () => {
    assert(
      property(
        integer({ min: 0, max: 120 }),
        integer({ min: 0, max: 6 }),
        (monthCount, firstWeekday) => {
          const days = listMonthWeeks(shiftMonth('2024-01', monthCount), firstWeekday).flat();
          return days.every(
            (day, index) =>
              getDayNumber(day) === getDayNumber(days[0]) + index &&
              new Date(day).getUTCDay() === (firstWeekday + index) % 7,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
