import {
  MAX_ROUTINE_NAME_LENGTH,
  MAX_STEP_SECONDS,
  MIN_STEP_SECONDS,
  STEP_SECONDS_INCREMENT,
} from '../constants/limits';

const COPY_SUFFIX = ' copy';
const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;
/** The soft hyphen, zero-width characters and direction marks, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** The zero of each script that number pads type: Arabic, Persian, Devanagari, Bengali, Burmese. */
const ZERO_CHAR_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040];
const NON_ASCII_CHARACTERS = /[\u0080-\uFFFF]/g;
const SECONDS_PATTERN = /^([+-]?\d+(?:[.,]\d*)?)\s*(?:s|secs?|seconds?)?$/i;

export function replaceLineBreaks(text: string): string {
  return text.replace(LINE_BREAKS, ' ');
}

export function normalizeName(text: string): string {
  return replaceLineBreaks(text).trim();
}

/** Counts the code points of the name as it would be stored. */
export function measureName(text: string): number {
  return [...normalizeName(text)].length;
}

/** Returns the message to show beside the name field, or null for a valid name. */
export function validateName(text: string): string | null {
  const visibleText = normalizeName(text.replace(INVISIBLE_CHARACTERS, ''));
  if (visibleText === '') return 'Give your routine a name.';
  if (measureName(text) > MAX_ROUTINE_NAME_LENGTH) {
    return `Use ${MAX_ROUTINE_NAME_LENGTH} characters or fewer.`;
  }
  return null;
}

export function buildCopyName(name: string): string {
  const prefix = [...name].slice(0, MAX_ROUTINE_NAME_LENGTH - COPY_SUFFIX.length).join('');
  return prefix.trimEnd() + COPY_SUFFIX;
}

export function clampSeconds(seconds: number): number {
  const roundedSeconds = Math.round(seconds / STEP_SECONDS_INCREMENT) * STEP_SECONDS_INCREMENT;
  return Math.min(MAX_STEP_SECONDS, Math.max(MIN_STEP_SECONDS, roundedSeconds));
}

/** Returns `character` unchanged unless it is a digit of a script in `ZERO_CHAR_CODES`. */
function convertToAsciiDigit(character: string): string {
  const charCode = character.charCodeAt(0);
  const zeroCharCode = ZERO_CHAR_CODES.find((zero) => charCode >= zero && charCode <= zero + 9);
  return zeroCharCode === undefined ? character : String(charCode - zeroCharCode);
}

/** Returns the rounded and clamped seconds in `text`, or null when it is not a number. */
export function parseSeconds(text: string): number | null {
  const asciiText = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NON_ASCII_CHARACTERS, convertToAsciiDigit)
    .replace(/,(?=\d{3})/g, '')
    .trim();
  const numberText = SECONDS_PATTERN.exec(asciiText)?.[1];
  return numberText ? clampSeconds(Number(numberText.replace(',', '.'))) : null;
}
