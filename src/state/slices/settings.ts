import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';
import { launchDataLoaded, userDataErased } from '../appEvents';
import type { AsyncThunk, RootState } from '../store';
import { errorReported } from './toast';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_settings, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(launchDataLoaded, (_settings, action) => action.payload.settings)
      .addCase(userDataErased, () => DEFAULT_SETTINGS),
});

export const settingsReducer = slice.reducer;

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

/** Rejects when storage fails. */
export function storeSettings(changes: Partial<Settings>): AsyncThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(slice.actions.settingsSaved(await repository.updateSettings(changes)));
  };
}

/** Shows a toast when storage fails. */
export function changeSettings(changes: Partial<Settings>): AsyncThunk {
  return async (dispatch) => {
    try {
      await dispatch(storeSettings(changes));
    } catch {
      dispatch(errorReported("Couldn't save your settings. Try again."));
    }
  };
}

/** Turning the voice on also enables `playsInSilentMode`; otherwise iOS would mute the speech. */
export function setVoiceOn(voiceOn: boolean): AsyncThunk {
  return changeSettings(voiceOn ? { voiceOn, playsInSilentMode: true } : { voiceOn });
}
