import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_CUSTOM_ROUTINES } from '../../constants/limits';
import { findBuiltInRoutine } from '../../data/catalog';
import type { CustomRoutine, Routine } from '../../types/routine';
import { launchDataLoaded, userDataErased } from '../appEvents';
import type { AsyncThunk, RootState } from '../store';
import { errorReported, toastRequested } from './toast';

const slice = createSlice({
  name: 'routines',
  initialState: [] as CustomRoutine[],
  reducers: {
    routinesReceived: (_routines, action: PayloadAction<CustomRoutine[]>) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(launchDataLoaded, (_routines, action) => action.payload.routines)
      .addCase(userDataErased, () => []),
});

export const routinesReducer = slice.reducer;
const { routinesReceived } = slice.actions;

/** The custom routines, most recently saved first. */
export function selectCustomRoutines(state: RootState): CustomRoutine[] {
  return state.routines;
}

export function selectRoutine(state: RootState, routineId: string | null): Routine | undefined {
  return findBuiltInRoutine(routineId) ?? state.routines.find(({ id }) => id === routineId);
}

/** Rejects when storage fails. */
export function loadRoutines(): AsyncThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(routinesReceived(await repository.loadRoutines()));
  };
}

/** Creates or replaces the custom routine with `routine.id`. Resolves with whether it was saved. */
export function saveRoutine(routine: Routine): AsyncThunk<boolean> {
  return async (dispatch, getState, { repository, clock }) => {
    const { routines } = getState();
    const storedRoutine = routines.find(({ id }) => id === routine.id);
    if (!storedRoutine && routines.length >= MAX_CUSTOM_ROUTINES) {
      dispatch(errorReported(`You can keep ${MAX_CUSTOM_ROUTINES} routines. Delete one first.`));
      return false;
    }
    const updatedAt = clock.getInstant().timestamp;
    const createdAt = storedRoutine?.createdAt ?? updatedAt;
    try {
      dispatch(
        routinesReceived(await repository.saveRoutine({ ...routine, createdAt, updatedAt })),
      );
      return true;
    } catch {
      dispatch(errorReported("Couldn't save the routine. Try again."));
      return false;
    }
  };
}

/** Resolves with whether the routine was deleted. */
export function deleteRoutine(routineId: string): AsyncThunk<boolean> {
  return async (dispatch, _getState, { repository }) => {
    try {
      dispatch(routinesReceived(await repository.deleteRoutine(routineId)));
      dispatch(toastRequested({ tone: 'success', text: 'Routine deleted' }));
      return true;
    } catch {
      dispatch(errorReported("Couldn't delete the routine. Try again."));
      return false;
    }
  };
}
