import { array, assert, constantFrom, integer, oneof, property, record } from 'fast-check';
import { playerActions, playerReducer } from '../../../src/state/slices/player';
import { getPhaseDurationMs } from '../../../src/utils/player';
import { buildSession } from '../../../src/utils/session';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { buildPlan, TODAY } from '../../support/testStore';

const eventArbitrary = record({
  type: oneof(
    { weight: 40, arbitrary: constantFrom('clockTicked') },
    { weight: 12, arbitrary: constantFrom('sessionResumed') },
    {
      weight: 10,
      arbitrary: constantFrom(
        'sessionPaused',
        'stepSkipped',
        'previousStepRequested',
        'readySkipped',
      ),
    },
    { weight: 1, arbitrary: constantFrom('sessionEnded') },
  ),
  gapMs: oneof(
    { weight: 15, arbitrary: integer({ min: 0, max: 5000 }) },
    { weight: 1, arbitrary: integer({ min: 5001, max: 600_000 }) },
  ),
});

function buildInstant(monotonicMs) {
  return {
    monotonicMs,
    timestamp: new Date().toISOString(),
    localDay: TODAY,
    secondsSinceMidnight: 0,
  };
}

/** Asserts `isValid` for every state change of random sessions. */
function assertEveryChange(isValid) {
  const stepSecondsArbitrary = array(constantFrom(10, 15, 20), { minLength: 1, maxLength: 7 });
  const eventsArbitrary = array(eventArbitrary, { maxLength: 80, size: 'max' });
  assert(
    property(stepSecondsArbitrary, eventsArbitrary, (stepSeconds, events) => {
      const payload = { sessionId: 'id', plan: buildPlan(stepSeconds), instant: buildInstant(0) };
      let next = playerReducer(null, playerActions.sessionStarted(payload));
      let monotonicMs = 0;
      let unpausedMs = 0;
      return events.every(({ type, gapMs }) => {
        const previous = next;
        monotonicMs += gapMs;
        const isPausedGap = previous.status === 'paused' || gapMs > 5000;
        if (!isPausedGap) unpausedMs += gapMs;
        next = playerReducer(previous, playerActions[type](buildInstant(monotonicMs)));
        return isValid({ previous, next, type, isPausedGap, unpausedMs });
      });
    }),
    PROPERTY_OPTIONS,
  );
}

test('the index always names a step', () => {
  assertEveryChange(({ next }) => next.steps[next.index] !== undefined);
});

test('the remaining time stays within the duration of the phase', () => {
  assertEveryChange(
    ({ next }) => next.remainingMs >= 0 && next.remainingMs <= getPhaseDurationMs(next),
  );
});

test('a pause or an unreported interruption is never counted', () => {
  assertEveryChange(
    ({ previous, next, isPausedGap }) => !isPausedGap || next.activeMs === previous.activeMs,
  );
});

test('active time never exceeds the unpaused time', () => {
  assertEveryChange(({ next, unpausedMs }) => next.activeMs <= unpausedMs);
});

test('only Resume restarts the countdown of a paused session', () => {
  assertEveryChange(
    ({ previous, next, type }) =>
      previous.status !== 'paused' ||
      type === 'sessionResumed' ||
      ['paused', 'finished', 'ended'].includes(next.status),
  );
});

test('a completed step stays completed', () => {
  assertEveryChange(({ previous, next }) =>
    previous.outcomes.every(
      (outcome, index) => outcome !== 'completed' || next.outcomes[index] === 'completed',
    ),
  );
});

test('outcomes never exceed the planned steps, and equal them once finished', () => {
  assertEveryChange(({ next }) => {
    const { completedSteps, skippedSteps, plannedSteps } = buildSession(next);
    const pendingStepCount = plannedSteps - completedSteps - skippedSteps;
    return next.status === 'finished' ? pendingStepCount === 0 : pendingStepCount >= 0;
  });
});
