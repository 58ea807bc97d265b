import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pTimeout from 'p-timeout';
import type { Entitlement, EntitlementStatus, PurchasablePlan } from '../../types/entitlement';
import { type Access, getCachedAccess } from '../../utils/entitlement';
import { launchDataLoaded } from '../appEvents';
import { pauseSession } from '../playerControls';
import type { AppThunk, AsyncThunk, RootState } from '../store';
import { errorReported } from './toast';

const ACCESS_CHECK_TIMEOUT_MS = 5000;

interface AccessState {
  status: Access;
  entitlement: Entitlement | null;
  /** Request ids increase, so that a late answer never replaces the answer to a later request. */
  latestRequestId: number;
  appliedRequestId: number;
}

const initialState: AccessState = {
  status: 'checking',
  entitlement: null,
  latestRequestId: 0,
  appliedRequestId: 0,
};

const slice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    requestStarted(state) {
      state.latestRequestId += 1;
    },
    refreshStarted(state, action: PayloadAction<{ timestamp: string }>) {
      const cachedAccess = getCachedAccess(state.entitlement, action.payload.timestamp);
      // An open Paywall stays open while the store is asked again.
      if (state.status !== 'locked' || cachedAccess === 'granted') state.status = cachedAccess;
    },
    refreshFailed(state) {
      if (state.status === 'checking') state.status = 'locked';
    },
    entitlementReceived(
      state,
      action: PayloadAction<{ entitlement: Entitlement; requestId: number }>,
    ) {
      const { entitlement, requestId } = action.payload;
      state.entitlement = entitlement;
      state.status = entitlement.active ? 'granted' : 'locked';
      state.appliedRequestId = requestId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(launchDataLoaded, (state, { payload: { entitlement, instant } }) => {
      state.entitlement = entitlement;
      state.status = getCachedAccess(entitlement, instant.timestamp);
    }),
});

export const accessReducer = slice.reducer;
const { requestStarted, refreshStarted, refreshFailed, entitlementReceived } = slice.actions;

/** Selects the group of screens that the user can reach. */
export function selectAppStage(state: RootState): 'onboarding' | Access {
  return state.settings.onboardingDone ? state.access.status : 'onboarding';
}

export function selectActivePlan({ access }: RootState): PurchasablePlan | null {
  const plan = access.entitlement?.plan ?? 'none';
  return access.status === 'granted' && plan !== 'none' ? plan : null;
}

/** Returns the `requestId` for a request to the store that starts now. */
export function createRequestId(): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(requestStarted());
    return getState().access.latestRequestId;
  };
}

/**
 * Applies a confirmed answer of the store at once, then caches it. An answer without a `requestId`,
 * such as a purchase or a refund, is newer than every request in progress.
 */
export function applyEntitlementStatus(
  { active, plan }: EntitlementStatus,
  requestId?: number,
): AsyncThunk {
  return async (dispatch, getState, { repository, clock }) => {
    if (requestId !== undefined && requestId < getState().access.appliedRequestId) return;
    const entitlement = { active, plan, checkedAt: clock.getInstant().timestamp };
    if (!active) void dispatch(pauseSession());
    dispatch(
      entitlementReceived({ entitlement, requestId: requestId ?? dispatch(createRequestId()) }),
    );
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
    if (getState().access.status !== 'granted') void dispatch(pauseSession());
    const requestId = dispatch(createRequestId());
    const request = billing
      .getEntitlement()
      .then((status) => dispatch(applyEntitlementStatus(status, requestId)));
    try {
      await pTimeout(request, { milliseconds: ACCESS_CHECK_TIMEOUT_MS });
    } catch {
      dispatch(refreshFailed());
    }
  };
}
