import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { calculateStreak } from '../../../src/utils/streak';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const TODAY = '2027-01-12';

function getDayAtOffset(day, offset) {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + offset);
  return date.toISOString().slice(0, 10);
}

function buildSessions(days, completed = true) {
  return days.map((localDay) => ({ localDay, completed }));
}

test('no sessions give an empty streak', () => {
  expect(calculateStreak([], TODAY)).toEqual({ current: 0, best: 0, lastCountedDay: null });
});

test.each([
  { rule: 'a run that ends today is current', offsets: [-2, -1, 0], current: 3, best: 3 },
  { rule: 'a run that ends yesterday is current', offsets: [-2, -1], current: 2, best: 2 },
  { rule: 'a missed day resets current', offsets: [-3, -2], current: 0, best: 2 },
  { rule: 'best is the longest run', offsets: [-5, -4, -3, 0], current: 1, best: 3 },
  { rule: 'order does not matter', offsets: [0, -2, -5, -1], current: 3, best: 3 },
  { rule: 'a day counts once', offsets: [0, -1, 0, -1, 0], current: 2, best: 2 },
  { rule: 'tomorrow belongs to the current run', offsets: [-1, 0, 1], current: 3, best: 3 },
  { rule: 'tomorrow alone is a current run', offsets: [1], current: 1, best: 1 },
  { rule: 'later days do not extend current', offsets: [0, 1, 2, 3], current: 2, best: 4 },
  { rule: 'a later day does not hide the run', offsets: [-1, 0, 400], current: 2, best: 2 },
  { rule: 'later days alone are not current', offsets: [2, 3], current: 0, best: 2 },
])('$rule', ({ offsets, current, best }) => {
  const sessions = buildSessions(offsets.map((offset) => getDayAtOffset(TODAY, offset)));
  expect(calculateStreak(sessions, TODAY)).toMatchObject({ current, best });
});

test('an incomplete session does not join two runs', () => {
  const sessions = [
    ...buildSessions(['2027-01-10', TODAY]),
    ...buildSessions(['2027-01-11'], false),
  ];
  expect(calculateStreak(sessions, TODAY)).toEqual({ current: 1, best: 1, lastCountedDay: TODAY });
});

test.each([
  ['a month end', ['2027-04-29', '2027-04-30', '2027-05-01']],
  ['a year end', ['2026-12-30', '2026-12-31', '2027-01-01']],
  ['a common February', ['2027-02-27', '2027-02-28', '2027-03-01']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['the start of US daylight saving time', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['the end of US daylight saving time', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['the end of New Zealand daylight saving time', ['2027-04-03', '2027-04-04', '2027-04-05']],
])('a run continues over %s', (_boundary, days) => {
  expect(calculateStreak(buildSessions(days), days[2]).current).toBe(3);
});

test('a missed leap day breaks the run', () => {
  expect(calculateStreak(buildSessions(['2028-02-28', '2028-03-01']), '2028-03-01').current).toBe(
    1,
  );
});

test('10,000 consecutive days are one run', () => {
  const days = Array.from({ length: 10_000 }, (_, index) => getDayAtOffset(TODAY, -index));
  expect(calculateStreak(buildSessions(days), TODAY).current).toBe(10_000);
});

test('the result equals a model that counts back from each day', () => {
  const todayArbitrary = constantFrom('2027-01-02', '2027-03-15', '2027-11-08', '2028-03-02');
  const entriesArbitrary = array(
    record({ offset: integer({ min: -12, max: 4 }), completed: constantFrom(true, true, false) }),
    { maxLength: 40, size: 'max' },
  );
  assert(
    property(todayArbitrary, entriesArbitrary, (today, entries) => {
      const offsets = entries.filter(({ completed }) => completed).map(({ offset }) => offset);
      const countRun = (offset) => (offsets.includes(offset) ? 1 + countRun(offset - 1) : 0);
      const sessions = entries.map(({ offset, completed }) => ({
        localDay: getDayAtOffset(today, offset),
        completed,
      }));
      expect(calculateStreak(sessions, today)).toMatchObject({
        current: Math.max(...[-1, 0, 1].map(countRun)),
        best: Math.max(0, ...offsets.map(countRun)),
      });
    }),
    PROPERTY_OPTIONS,
  );
});
