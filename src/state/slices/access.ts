import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pTimeout from 'p-timeout';
import type { Entitlement, EntitlementStatus, PurchasablePlan } from '../../types/entitlement';
import { type Access, getCachedAccess } from '../../utils/entitlement';
import { launchDataLoaded } from '../appEvents';
import { pauseSession } from '../playerControls';
import type { AsyncThunk, RootState } from '../store';
import { errorReported } from './toast';

const ACCESS_CHECK_TIMEOUT_MS = 5000;

interface AccessState {
  status: Access;
  entitlement: Entitlement | null;
}

const initialState: AccessState = { status: 'checking', entitlement: null };

const slice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    refreshStarted(state, action: PayloadAction<{ timestamp: string }>) {
      if (state.status !== 'granted') return;
      state.status = getCachedAccess(state.entitlement, action.payload.timestamp);
    },
    refreshFailed(state) {
      if (state.status === 'checking') state.status = 'locked';
    },
    storeAnswered(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      state.entitlement = entitlement;
      state.status = entitlement.active ? 'granted' : 'locked';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(launchDataLoaded, (_state, { payload: { entitlement, instant } }) => ({
      entitlement,
      status: getCachedAccess(entitlement, instant.timestamp),
    })),
});

export const accessReducer = slice.reducer;
const { refreshStarted, refreshFailed, storeAnswered } = slice.actions;

/** Selects the group of screens that the user can reach. */
export function selectAppStage(state: RootState): 'onboarding' | Access {
  return state.settings.onboardingDone ? state.access.status : 'onboarding';
}

export function selectActivePlan({ access }: RootState): PurchasablePlan | null {
  const plan = access.entitlement?.plan ?? 'none';
  return access.status === 'granted' && plan !== 'none' ? plan : null;
}

/** Applies a confirmed answer of the store at once, then caches it. */
export function applyStoreAnswer({ active, plan }: EntitlementStatus): AsyncThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    const entitlement = { active, plan, checkedAt: clock.getInstant().timestamp };
    if (!active) void dispatch(pauseSession());
    dispatch(storeAnswered(entitlement));
    try {
      await repository.saveEntitlement(entitlement);
    } catch {
      dispatch(errorReported("Couldn't save your plan for offline use."));
    }
  };
}

/** Asks the store. An answer that arrives after the timeout is still applied. */
export function refreshEntitlement(): AsyncThunk {
  return async (dispatch, getState, { billing, clock }) => {
    dispatch(refreshStarted({ timestamp: clock.getInstant().timestamp }));
    const entitlementAtRequest = getState().access.entitlement;
    const request = billing.getEntitlement().then(async (status) => {
      // A purchase that completed in the meantime is newer than this answer.
      if (getState().access.entitlement !== entitlementAtRequest) return;
      await dispatch(applyStoreAnswer(status));
    });
    try {
      await pTimeout(request, { milliseconds: ACCESS_CHECK_TIMEOUT_MS });
    } catch {
      dispatch(refreshFailed());
    }
  };
}
