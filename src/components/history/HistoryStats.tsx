import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions, selectStreak, selectTotalMinutes } from '../../state/slices/history';
import { StatTiles } from '../common/StatTiles';

export function HistoryStats(): ReactNode {
  const streak = useAppSelector(selectStreak);
  const sessionCount = useAppSelector(selectSessions).length;
  const totalMinutes = useAppSelector(selectTotalMinutes);
  const isLoaded = useAppSelector((state) => state.history.status === 'loaded');
  const formatTotal = (total: number): string => (isLoaded ? total.toLocaleString() : '–');

  return (
    <StatTiles
      stats={[
        {
          icon: 'flame',
          color: 'highlight',
          value: streak.current.toLocaleString(),
          label: 'Day streak',
        },
        {
          icon: 'checkmark-circle',
          color: 'primary',
          value: formatTotal(sessionCount),
          label: 'Sessions',
        },
        { icon: 'time', color: 'primary', value: formatTotal(totalMinutes), label: 'Minutes' },
      ]}
    />
  );
}
