import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../types/session';
import type { AppThunk } from '../store';

export interface ToastMessage {
  tone: 'success' | 'info' | 'error';
  text: string;
  /** The session that the toast's Undo button restores. */
  deletedSession?: Session;
}

interface ToastState {
  latestMessage: ToastMessage | null;
  /** Tells a repeated message from the one before it. */
  messageCount: number;
  hasReportedUnreadableData: boolean;
}

const initialState: ToastState = {
  latestMessage: null,
  messageCount: 0,
  hasReportedUnreadableData: false,
};

function setMessage(state: ToastState, message: ToastMessage): void {
  state.latestMessage = message;
  state.messageCount += 1;
}

const slice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested(state, action: PayloadAction<ToastMessage>) {
      setMessage(state, action.payload);
    },
    errorReported(state, action: PayloadAction<string>) {
      setMessage(state, { tone: 'error', text: action.payload });
    },
    unreadableDataFound(state) {
      if (state.hasReportedUnreadableData) return;
      state.hasReportedUnreadableData = true;
      setMessage(state, {
        tone: 'error',
        text: "Some saved data couldn't be read. It stays on this phone, and the rest is here.",
      });
    },
  },
});

export const toastReducer = slice.reducer;
export const { toastRequested, errorReported } = slice.actions;

export function reportUnreadableData(): AppThunk {
  return (dispatch, _getState, { repository }) => {
    if (repository.hasUnreadableData()) dispatch(slice.actions.unreadableDataFound());
  };
}
