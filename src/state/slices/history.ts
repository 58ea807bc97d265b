import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, SessionsByMonth, Streak } from '../../types/session';
import { calculateHistoryStreak } from '../../utils/historyStreak';
import { getMonth } from '../../utils/localDay';
import { flattenMonths } from '../../utils/session';
import { collectCompletedDays, expireStreak } from '../../utils/streak';
import { launchDataLoaded, userDataErased } from '../appEvents';
import type { AsyncThunk, RootState } from '../store';
import { selectToday } from './calendar';
import { errorReported, reportUnreadableData, toastRequested } from './toast';

interface HistoryState {
  /** Until `loaded`, `sessionsByMonth` holds the newest month only. */
  status: 'loading' | 'loaded' | 'failed';
  sessionsByMonth: SessionsByMonth;
  /** Stands in for the computed streak until every month is loaded; null afterwards. */
  cachedStreak: Streak | null;
}

function buildLoadedState(sessionsByMonth: SessionsByMonth): HistoryState {
  return { status: 'loaded', sessionsByMonth, cachedStreak: null };
}

const slice = createSlice({
  name: 'history',
  initialState: buildLoadedState({}),
  reducers: {
    historyReceived: (_state, action: PayloadAction<SessionsByMonth>) =>
      buildLoadedState(action.payload),
    historyLoadFailed(state) {
      if (state.status === 'loading') state.status = 'failed';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(launchDataLoaded, (_state, { payload }) => {
        const { sessionsByMonth, cachedStreak, isHistoryComplete } = payload;
        if (isHistoryComplete) return buildLoadedState(sessionsByMonth);
        return { status: 'loading', sessionsByMonth, cachedStreak };
      })
      .addCase(userDataErased, () => buildLoadedState({})),
});

export const historyReducer = slice.reducer;
const { historyReceived, historyLoadFailed } = slice.actions;

/** The loaded sessions, newest first. */
export const selectSessions = createSelector(
  [(state: RootState) => state.history.sessionsByMonth],
  flattenMonths,
);

export const selectCompletedDays = createSelector([selectSessions], collectCompletedDays);

export const selectTotalMinutes = createSelector([selectSessions], (sessions) =>
  Math.round(sessions.reduce((total, session) => total + session.activeSeconds, 0) / 60),
);

export const selectStreak = createSelector(
  [(state: RootState) => state.history, selectToday],
  ({ sessionsByMonth, cachedStreak }, today) =>
    cachedStreak
      ? expireStreak(cachedStreak, today)
      : calculateHistoryStreak(sessionsByMonth, today),
);

/** Whether `session` is what makes its day count. */
export function selectExtendsStreak(state: RootState, session: Session): boolean {
  const monthSessions = state.history.sessionsByMonth[getMonth(session.localDay)] ?? [];
  const isDayCountedWithoutIt = monthSessions.some(
    (other) => other.completed && other.localDay === session.localDay && other.id !== session.id,
  );
  return session.completed && !isDayCountedWithoutIt;
}

export function loadHistory(): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    try {
      dispatch(historyReceived(await repository.loadHistory(selectToday(getState()))));
      dispatch(reportUnreadableData());
    } catch {
      dispatch(historyLoadFailed());
    }
  };
}

/** Rejects when storage fails. */
export function storeSession(session: Session): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    dispatch(historyReceived(await repository.saveSession(session, selectToday(getState()))));
  };
}

/** Resolves with whether the session was deleted. */
export function deleteSession(session: Session): AsyncThunk<boolean> {
  return async (dispatch, getState, { repository }) => {
    try {
      dispatch(historyReceived(await repository.deleteSession(session, selectToday(getState()))));
      dispatch(toastRequested({ tone: 'info', text: 'Session deleted', deletedSession: session }));
      return true;
    } catch {
      dispatch(errorReported("Couldn't delete the session. Try again."));
      return false;
    }
  };
}

export function restoreSession(deletedSession: Session): AsyncThunk {
  return async (dispatch) => {
    try {
      await dispatch(storeSession(deletedSession));
      dispatch(toastRequested({ tone: 'success', text: 'Session restored' }));
    } catch {
      const text = "Couldn't restore the session. Try again.";
      dispatch(toastRequested({ tone: 'error', text, deletedSession }));
    }
  };
}
