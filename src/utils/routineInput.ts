import {
  MAX_ROUTINE_NAME_LENGTH,
  MAX_STEP_SECONDS,
  MIN_STEP_SECONDS,
  STEP_SECONDS_INCREMENT,
} from '../constants/limits';

const COPY_SUFFIX = ' copy';
const LINE_BREAKS = /[\r\n\u0085\u2028\u2029]+/g;
/** Matches text with only white space, zero-width characters and direction marks. */
const BLANK_TEXT = /^[\s\u200B-\u200F\u2060]*$/;
/** Arabic-Indic and Persian digits, which the number pad types in those locales. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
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
  if (BLANK_TEXT.test(text)) return 'Give your routine a name.';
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

/** Returns the rounded and clamped seconds in `text`, or null when it is not a number. */
export function parseSeconds(text: string): number | null {
  const asciiText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/,(?=\d{3})/g, '')
    .trim();
  const numberText = SECONDS_PATTERN.exec(asciiText)?.[1];
  return numberText ? clampSeconds(Number(numberText.replace(',', '.'))) : null;
}
