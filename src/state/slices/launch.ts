import { createSlice } from '@reduxjs/toolkit';
import { launchDataLoaded } from '../appEvents';
import type { AsyncThunk } from '../store';
import { reportUnreadableData } from './toast';

type LaunchStatus = 'loading' | 'loaded' | 'failed';

const slice = createSlice({
  name: 'launch',
  initialState: 'loading' as LaunchStatus,
  reducers: { launchFailed: (): LaunchStatus => 'failed' },
  extraReducers: (builder) => builder.addCase(launchDataLoaded, (): LaunchStatus => 'loaded'),
});

export const launchReducer = slice.reducer;

export function loadLaunchData(): AsyncThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    try {
      const instant = clock.getInstant();
      const launchData = await repository.loadLaunchData(instant.localDay);
      dispatch(launchDataLoaded({ ...launchData, instant }));
      dispatch(reportUnreadableData());
    } catch {
      dispatch(slice.actions.launchFailed());
    }
  };
}
