import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlayerState } from '../../types/player';
import { ignoreFailure } from '../../utils/ignoreFailure';
import { isSessionOver } from '../../utils/player';
import { buildSession, shouldLogSession } from '../../utils/session';
import type { AsyncThunk, RootState } from '../store';
import { storeSession } from './history';
import { errorReported } from './toast';

/** `closed`: the session was logged or discarded, and needs nothing more. */
type SaveStatus = 'pending' | 'failed' | 'closed';

/** Results name their session, so that a late write never changes the status of a newer one. */
interface SessionSaveState {
  closedSessionId?: string;
  failedSessionId?: string;
  failedSnapshotSessionId?: string;
}

const initialState: SessionSaveState = {};

const slice = createSlice({
  name: 'sessionSave',
  initialState,
  reducers: {
    sessionClosed(state, action: PayloadAction<string>) {
      state.closedSessionId = action.payload;
    },
    sessionSaveFailed(state, action: PayloadAction<string>) {
      state.failedSessionId = action.payload;
    },
    snapshotFailed(state, action: PayloadAction<string>) {
      state.failedSnapshotSessionId = action.payload;
    },
  },
});

export const sessionSaveReducer = slice.reducer;
const { sessionClosed, sessionSaveFailed, snapshotFailed } = slice.actions;

export function selectSaveStatus({ player, sessionSave }: RootState): SaveStatus {
  if (!player || player.sessionId === sessionSave.closedSessionId) return 'closed';
  return player.sessionId === sessionSave.failedSessionId ? 'failed' : 'pending';
}

/** Reports a failure once per session, since a snapshot is written at every move boundary. */
export function saveSnapshot(player: PlayerState): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    try {
      await repository.saveSnapshot(player);
    } catch {
      if (getState().sessionSave.failedSnapshotSessionId === player.sessionId) return;
      dispatch(snapshotFailed(player.sessionId));
      dispatch(errorReported("Couldn't save your progress. Keep Uncrick open until you finish."));
    }
  };
}

export function discardSession(sessionId: string): AsyncThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(sessionClosed(sessionId));
    try {
      await repository.removeSnapshot();
    } catch {
      dispatch(errorReported("Couldn't clear the session. It may be offered again."));
    }
  };
}

/** Logs or discards the session if it is over. Safe to repeat, also after a relaunch. */
export function closeSession(): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    const { player } = getState();
    if (!player || !isSessionOver(player) || selectSaveStatus(getState()) === 'closed') return;
    if (!shouldLogSession(player)) return dispatch(discardSession(player.sessionId));
    try {
      // The final snapshot lets the next launch log the session if the app stops in between.
      await repository.saveSnapshot(player);
      await dispatch(storeSession(buildSession(player)));
      // The session is saved. If its snapshot remains, the next launch saves the same id again.
      await ignoreFailure(() => repository.removeSnapshot());
      dispatch(sessionClosed(player.sessionId));
    } catch {
      dispatch(sessionSaveFailed(player.sessionId));
      dispatch(errorReported("Couldn't save your session. Try again."));
    }
  };
}
