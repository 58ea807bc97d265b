import { buildEntitlement, buildSampleRoutine, buildSampleSession } from '../../../dev/sampleData';
import { eraseAllData } from '../../../src/state/eraseAllData';
import { endSession, tickClock } from '../../../src/state/playerControls';
import { purchasePlan } from '../../../src/state/purchases';
import { selectAppStage } from '../../../src/state/slices/access';
import {
  deleteSession,
  restoreSession,
  selectSessions,
  selectStreak,
} from '../../../src/state/slices/history';
import { setReminderOn, setReminderTime } from '../../../src/state/slices/reminder';
import { deleteRoutine, saveRoutine } from '../../../src/state/slices/routines';
import { closeSession } from '../../../src/state/slices/sessionSave';
import { buildPlan, TODAY } from '../../support/testStore';

/** A run over a month boundary that ends yesterday. */
const DAYS = ['2027-03-01', '2027-02-28', '2027-02-27'];

/** Reduces the state to what the screens show of the user's data. */
export function selectView(state) {
  const { current, best } = selectStreak(state);
  return {
    stage: selectAppStage(state),
    sessionDays: selectSessions(state).map((session) => session.localDay),
    streak: { current, best },
    routineNames: state.routines.map((routine) => routine.name),
    reminderTime: state.settings.reminderOn ? state.settings.reminderTime : null,
  };
}

const BASE_VIEW = {
  stage: 'granted',
  sessionDays: DAYS,
  streak: { current: 3, best: 3 },
  routineNames: ['Lunch'],
  reminderTime: '10:00',
};

const VIEW_WITHOUT_MIDDLE_DAY = {
  sessionDays: [DAYS[0], DAYS[2]],
  streak: { current: 1, best: 1 },
};

function buildBaseUserData() {
  return {
    sessions: DAYS.map((day) => buildSampleSession(day)),
    routines: [buildSampleRoutine('Lunch')],
    settings: { reminderOn: true },
  };
}

/** `createThunk` changes `initialView` into `finalView`; both list what differs from BASE_VIEW. */
function defineFlow(flow) {
  return {
    buildUserData: buildBaseUserData,
    createRetryThunk: flow.createThunk,
    ...flow,
    initialView: { ...BASE_VIEW, ...flow.initialView },
    finalView: { ...BASE_VIEW, ...flow.finalView },
  };
}

/** Flows that the next launch can complete: from the final snapshot, or by asking the store. */
export const RECOVERABLE_FLOWS = [
  {
    name: 'finish a session',
    async prepareApp(app) {
      await app.playPlan(buildPlan([10]), 9000);
      jest.advanceTimersByTime(1000);
    },
    createThunk: tickClock,
    createRetryThunk: closeSession,
    finalView: { sessionDays: [TODAY, ...DAYS], streak: { current: 4, best: 4 } },
  },
  {
    name: 'end a session',
    prepareApp: (app) => app.playPlan(buildPlan([60]), 30_000),
    createThunk: endSession,
    createRetryThunk: closeSession,
    finalView: { sessionDays: [TODAY, ...DAYS] },
  },
  {
    name: 'purchase',
    buildUserData: () => ({ ...buildBaseUserData(), entitlement: buildEntitlement(0, 'none') }),
    createThunk: () => purchasePlan('yearly'),
    initialView: { stage: 'locked' },
  },
].map(defineFlow);

/** Flows that change nothing when they fail. */
export const ATOMIC_FLOWS = [
  {
    name: 'delete a session',
    createThunk: () => deleteSession(buildSampleSession(DAYS[1])),
    finalView: VIEW_WITHOUT_MIDDLE_DAY,
  },
  {
    name: 'delete the only session of a month',
    createThunk: () => deleteSession(buildSampleSession(DAYS[0])),
    finalView: { sessionDays: DAYS.slice(1), streak: { current: 0, best: 2 } },
  },
  {
    name: 'undo a deletion',
    prepareApp: (app) => app.dispatch(deleteSession(buildSampleSession(DAYS[1]))),
    createThunk: () => restoreSession(buildSampleSession(DAYS[1])),
    initialView: VIEW_WITHOUT_MIDDLE_DAY,
  },
  {
    name: 'save a routine',
    createThunk: () => saveRoutine(buildSampleRoutine('Dinner')),
    finalView: { routineNames: ['Dinner', 'Lunch'] },
  },
  {
    name: 'delete a routine',
    createThunk: () => deleteRoutine(buildSampleRoutine('Lunch').id),
    finalView: { routineNames: [] },
  },
  {
    name: 'turn the reminder on',
    prepareApp: (app) => app.dispatch(setReminderOn(false)),
    createThunk: () => setReminderOn(true),
    initialView: { reminderTime: null },
  },
  {
    name: 'turn the reminder off',
    createThunk: () => setReminderOn(false),
    finalView: { reminderTime: null },
  },
  {
    name: 'change the reminder time',
    createThunk: () => setReminderTime('08:30'),
    finalView: { reminderTime: '08:30' },
  },
].map(defineFlow);

export const ERASE_FLOW = defineFlow({
  name: 'erase all data',
  prepareApp: (app) => app.playPlan(buildPlan(), 0),
  createThunk: eraseAllData,
  finalView: {
    stage: 'onboarding',
    sessionDays: [],
    streak: { current: 0, best: 0 },
    routineNames: [],
    reminderTime: null,
  },
});
