import { useServices } from '../context/ServicesContext';
import { selectToday } from '../state/slices/calendar';
import { getDayNumber } from '../utils/localDay';
import { useAppSelector } from './useStore';

/** The formatter returns "Today", "Yesterday" or the date, with the year for other years. */
export function useDayFormatter(): (day: string) => string {
  const { clock } = useServices();
  const today = useAppSelector(selectToday);

  return (day) => {
    if (day === today) return 'Today';
    if (getDayNumber(day) === getDayNumber(today) - 1) return 'Yesterday';
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return clock.formatDay(day, isThisYear ? 'weekdayAndDate' : 'fullDate');
  };
}
