import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Routine } from '../../types/routine';
import { userDataErased } from '../appEvents';
import type { AppThunk, RootState } from '../store';

/** Keys are the id of the edited routine, or NEW_ROUTINE_KEY. */
type InterruptedDrafts = Record<string, Routine | undefined>;

const NEW_ROUTINE_KEY = 'new';
const initialState: InterruptedDrafts = {};

const slice = createSlice({
  name: 'interruptedDrafts',
  initialState,
  reducers: {
    builderClosed(drafts, action: PayloadAction<{ key: string; draft: Routine | undefined }>) {
      drafts[action.payload.key] = action.payload.draft;
    },
  },
  extraReducers: (builder) => builder.addCase(userDataErased, () => initialState),
});

export const interruptedDraftsReducer = slice.reducer;

export function selectInterruptedDraft(
  state: RootState,
  key = NEW_ROUTINE_KEY,
): Routine | undefined {
  return state.interruptedDrafts[key];
}

/** Losing access closes the Builder without "Discard changes?", so `draft` is kept in memory. */
export function keepDraftIfInterrupted(draft: Routine, key = NEW_ROUTINE_KEY): AppThunk {
  return (dispatch, getState) => {
    const isInterrupted = getState().access.status !== 'granted';
    dispatch(slice.actions.builderClosed({ key, draft: isInterrupted ? draft : undefined }));
  };
}
