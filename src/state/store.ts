import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import pLimit, { type LimitFunction } from 'p-limit';
import type { AppServices } from '../services/appServices';
import { createRepository, type Repository } from '../services/storage/repository';
import { accessReducer } from './slices/access';
import { calendarReducer } from './slices/calendar';
import { historyReducer } from './slices/history';
import { interruptedDraftsReducer } from './slices/interruptedDrafts';
import { launchReducer } from './slices/launch';
import { playerReducer } from './slices/player';
import { reminderReducer } from './slices/reminder';
import { routinesReducer } from './slices/routines';
import { sessionSaveReducer } from './slices/sessionSave';
import { settingsReducer } from './slices/settings';
import { toastReducer } from './slices/toast';

const rootReducer = combineReducers({
  access: accessReducer,
  calendar: calendarReducer,
  history: historyReducer,
  interruptedDrafts: interruptedDraftsReducer,
  launch: launchReducer,
  player: playerReducer,
  reminder: reminderReducer,
  routines: routinesReducer,
  sessionSave: sessionSaveReducer,
  settings: settingsReducer,
  toast: toastReducer,
});

interface ThunkServices extends AppServices {
  repository: Repository;
  /** Runs reminder changes one at a time, in order. */
  enqueueReminderTask: LimitFunction;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

export function createAppStore({ services }: { services: AppServices }): AppStore {
  const extraArgument: ThunkServices = {
    ...services,
    repository: createRepository(services.storage),
    enqueueReminderTask: pLimit(1),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk the whole history on every timer tick.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
