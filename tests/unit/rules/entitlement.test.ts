import { getCachedAccess } from '../../../src/utils/entitlement';

const NOW = '2027-01-12T12:00:00.000Z';

test.each([
  ['just now', 'granted', NOW],
  ['exactly 7 days ago', 'granted', '2027-01-05T12:00:00.000Z'],
  ['over 7 days ago', 'checking', '2027-01-05T11:59:59.999Z'],
  ['exactly a day in the future', 'granted', '2027-01-13T12:00:00.000Z'],
  ['over a day in the future', 'checking', '2027-01-13T12:00:00.001Z'],
])('an active plan checked %s is %s', (_age, expectedAccess, checkedAt) => {
  expect(getCachedAccess({ active: true, plan: 'lifetime', checkedAt }, NOW)).toBe(expectedAccess);
});

test('an inactive entitlement is locked', () => {
  expect(getCachedAccess({ active: false, plan: 'none', checkedAt: NOW }, NOW)).toBe('locked');
});

test('without a cache the store decides', () => {
  expect(getCachedAccess(null, NOW)).toBe('checking');
});
