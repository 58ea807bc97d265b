import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../../types/time';
import { launchDataLoaded } from '../appEvents';
import type { RootState } from '../store';

interface CalendarState {
  today: string;
  hour: number;
}

function buildCalendarState(instant: Instant): CalendarState {
  return { today: instant.localDay, hour: Math.floor(instant.secondsSinceMidnight / 3600) };
}

const slice = createSlice({
  name: 'calendar',
  // No screen reads the calendar before launchDataLoaded replaces this value.
  initialState: { today: '1970-01-01', hour: 0 },
  reducers: {
    clockRead: (_state, action: PayloadAction<Instant>) => buildCalendarState(action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(launchDataLoaded, (_state, { payload }) => buildCalendarState(payload.instant)),
});

export const calendarReducer = slice.reducer;
export const { clockRead } = slice.actions;

export function selectToday(state: RootState): string {
  return state.calendar.today;
}
