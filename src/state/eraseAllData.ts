import { ignoreFailure } from '../utils/ignoreFailure';
import { userDataErased } from './appEvents';
import { loadHistory } from './slices/history';
import { syncReminder } from './slices/reminder';
import { loadRoutines } from './slices/routines';
import { errorReported, toastRequested } from './slices/toast';
import type { AsyncThunk } from './store';

/** Runs as a reminder change: the default settings that follow it cancel the reminder. */
export function eraseAllData(): AsyncThunk {
  return syncReminder(async (dispatch, _getState, { repository }) => {
    try {
      await repository.eraseUserData();
      dispatch(userDataErased());
      dispatch(toastRequested({ tone: 'success', text: 'All data erased' }));
    } catch {
      dispatch(errorReported("Couldn't erase your data. Try again."));
      // A failed erase can be partial, so the screens switch to what is still stored.
      await dispatch(loadHistory());
      await ignoreFailure(() => dispatch(loadRoutines()));
    }
  });
}
