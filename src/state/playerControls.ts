import { type ActionCreatorWithPayload, nanoid } from '@reduxjs/toolkit';
import type { SessionPlan } from '../types/player';
import type { Instant } from '../types/time';
import { ignoreFailure } from '../utils/ignoreFailure';
import { isCountingDown, isSessionOver } from '../utils/player';
import { playerActions } from './slices/player';
import { closeSession, saveSnapshot, selectSaveStatus } from './slices/sessionSave';
import type { AsyncThunk } from './store';

type TimedActionCreator = ActionCreatorWithPayload<Instant>;

/** Dispatches a player event at the current time, then stores the result if it is a boundary. */
function applyEvent(createAction: TimedActionCreator): AsyncThunk {
  return async (dispatch, getState, { clock }) => {
    const previous = getState().player;
    dispatch(createAction(clock.getInstant()));
    const next = getState().player;
    if (!previous || !next || next === previous) return;

    const isBoundary =
      next.status !== previous.status ||
      next.index !== previous.index ||
      next.remainingMs > previous.remainingMs;
    if (isSessionOver(next)) await dispatch(closeSession());
    else if (isBoundary) await dispatch(saveSnapshot(next));
  };
}

function applyInterruptingEvent(createAction: TimedActionCreator): AsyncThunk {
  return (dispatch, _getState, { playerFeedback }) => {
    void ignoreFailure(() => playerFeedback.stopSpeech());
    return dispatch(applyEvent(createAction));
  };
}

export const tickClock = (): AsyncThunk => applyEvent(playerActions.clockTicked);
export const skipReady = (): AsyncThunk => applyEvent(playerActions.readySkipped);
export const resumeSession = (): AsyncThunk => applyEvent(playerActions.sessionResumed);
export const pauseSession = (): AsyncThunk => applyInterruptingEvent(playerActions.sessionPaused);
export const skipStep = (): AsyncThunk => applyInterruptingEvent(playerActions.stepSkipped);
export const restartPreviousStep = (): AsyncThunk =>
  applyInterruptingEvent(playerActions.previousStepRequested);
export const endSession = (): AsyncThunk => applyInterruptingEvent(playerActions.sessionEnded);

/**
 * Starts `plan` after logging an interrupted session, if any. Resolves with false when that session
 * could not be saved: it then stays in the store for Retry.
 */
export function startSession(plan: SessionPlan): AsyncThunk<boolean> {
  return async (dispatch, getState, { clock }) => {
    if (getState().player?.status === 'paused') await dispatch(endSession());
    else await dispatch(closeSession());
    if (selectSaveStatus(getState()) === 'failed') return false;

    const { player } = getState();
    const isAlreadyStarted = player !== null && isCountingDown(player);
    if (!isAlreadyStarted) {
      const instant = clock.getInstant();
      dispatch(playerActions.sessionStarted({ sessionId: nanoid(), plan, instant }));
    }
    return true;
  };
}
