import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

/** Counts calendar days from 1970-01-01 to `day` (YYYY-MM-DD). A date-only string parses as UTC. */
export function getDayNumber(day: string): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function getDayOfMonth(day: string): number {
  return Number(day.slice(8));
}

/** Returns the YYYY-MM month of `day`. */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function shiftDay(day: string, dayCount: number): string {
  return formatISO(addDays(parseISO(day), dayCount), { representation: 'date' });
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(formatISO(addMonths(parseISO(month), monthCount)));
}

export function listWeekDays(firstDay: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(firstDay, index));
}

/** Lists the whole weeks that cover `month`. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(month: string, firstWeekday: number): string[][] {
  const monthStart = parseISO(month);
  const leadingDayCount = (monthStart.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(monthStart)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listWeekDays(shiftDay(`${month}-01`, weekIndex * DAYS_PER_WEEK - leadingDayCount)),
  );
}
