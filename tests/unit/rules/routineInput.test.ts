import { assert, property, string } from 'fast-check';
import {
  buildCopyName,
  normalizeName,
  parseSeconds,
  validateName,
} from '../../../src/utils/routineInput';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const PASTE_LENGTH = 500_000;

describe('a routine name', () => {
  test.each([
    ['  Lunch\t', 'Lunch'],
    ['\u00A0Lunch\u3000', 'Lunch'],
    ['After\nlunch', 'After lunch'],
    ['After\r\nlunch\r\n', 'After lunch'],
    ['After\u2028lunch', 'After lunch'],
    ['After\vlunch', 'After lunch'],
  ])('typed as %j is stored as %j', (text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });

  test.each([
    'Étirements',
    'Cafe\u0301',
    '🧘‍♀️ Flow',
    'تمارين الصباح',
    'נשימה',
    '肩こり',
    'Mom’s "5-min" <break>',
  ])('%s is stored as typed', (text) => {
    expect(normalizeName(text)).toBe(text);
  });

  test.each([
    ['one character', '0'],
    ['40 letters between spaces', `  ${'a'.repeat(40)}  `],
    ['40 emoji', '🧘'.repeat(40)],
    ['a word after a very large run of spaces', `${' '.repeat(PASTE_LENGTH)}Lunch`],
  ])('of %s is valid', (_description, text) => {
    expect(validateName(text)).toBeNull();
  });

  test.each([
    ['nothing', ''],
    ['white space', ' \t\n'],
    ['a next-line character', '\u0085'],
    ['zero-width characters', '\u200B \u200D'],
    ['direction marks', '\u202A\u202C\u200F'],
  ])('of %s is missing', (_description, text) => {
    expect(validateName(text)).toBe('Give your routine a name.');
  });

  test.each([
    ['41 letters', 'a'.repeat(41)],
    ['41 emoji', '🧘'.repeat(41)],
    ['a very large paste', 'a\n'.repeat(PASTE_LENGTH)],
  ])('of %s is too long', (_description, text) => {
    expect(validateName(text)).toBe('Use 40 characters or fewer.');
  });
});

describe('the name of a copy', () => {
  test.each([
    ['Lunch', 'Lunch copy'],
    ['🧘'.repeat(40), `${'🧘'.repeat(35)} copy`],
    [`${'a'.repeat(34)} break`, `${'a'.repeat(34)} copy`],
  ])('of %s is %s', (name, expectedName) => {
    expect(buildCopyName(name)).toBe(expectedName);
  });

  test('never exceeds 40 code points', () => {
    const nameArbitrary = string({ unit: 'binary', minLength: 30, maxLength: 40 });
    assert(
      property(nameArbitrary, (name) => [...buildCopyName(name)].length <= 40),
      PROPERTY_OPTIONS,
    );
  });
});

describe('typed seconds', () => {
  test.each([
    ['42', 40],
    ['43', 45],
    ['42.5', 45],
    ['42,4', 40],
  ])('%j rounds to %i', (text, expectedSeconds) => {
    expect(parseSeconds(text)).toBe(expectedSeconds);
  });

  test.each([
    ['200', 180],
    ['183', 180],
    ['1,000', 180],
    ['7', 10],
    ['0', 10],
    ['-30', 10],
  ])('%j is clamped to %i', (text, expectedSeconds) => {
    expect(parseSeconds(text)).toBe(expectedSeconds);
  });

  test.each([
    '45',
    ' 45\n',
    '045',
    '+45',
    '45.',
    '45s',
    '45 Sec',
    '45 seconds',
    '４５',
    '٤٥',
    '۴۵',
    '४५',
    '৪৫',
    '၄၅',
    '\u202A45\u202C',
  ])('%j is read as 45', (text) => {
    expect(parseSeconds(text)).toBe(45);
  });

  test.each([
    '',
    '  ',
    'abc',
    '-',
    '.',
    's',
    '4 5',
    '4o',
    '1:30',
    '2 min',
    '1e2',
    '0x20',
    'Infinity',
    '🧘',
  ])('%j is not a number', (text) => {
    expect(parseSeconds(text)).toBeNull();
  });

  test.each([
    ['digits', '9'.repeat(PASTE_LENGTH), 180],
    ['digits that end in a letter', `${'9'.repeat(PASTE_LENGTH)}x`, null],
    ['spaces between digits', `1${' '.repeat(PASTE_LENGTH)}1`, null],
  ])('a very large paste of %s follows the same rules', (_description, text, expectedSeconds) => {
    expect(parseSeconds(text)).toBe(expectedSeconds);
  });
});
