import { lruMemoize } from '@reduxjs/toolkit';
import type { SessionsByMonth } from '../types/session';
import { flattenMonths } from './session';
import { calculateStreak } from './streak';

/** Memoized, because storage and the screens each need the streak of the same history. */
export const calculateHistoryStreak = lruMemoize((allMonths: SessionsByMonth, today: string) =>
  calculateStreak(flattenMonths(allMonths), today),
);
