import { isDeepStrictEqual } from 'node:util';
import { selectStreak } from '../../../src/state/slices/history';
import { changeSettings } from '../../../src/state/slices/settings';
import { calculateStreak } from '../../../src/utils/streak';
import { TODAY } from '../../support/testStore';
import { FAILURES, runFlow, runFlowPerCall, STOPS } from './faultInjection';
import { ATOMIC_FLOWS, ERASE_FLOW, RECOVERABLE_FLOWS, selectView } from './writeFlows';

const FLOWS = [...RECOVERABLE_FLOWS, ...ATOMIC_FLOWS];
const FAULT_MODES = [...FAILURES, ...STOPS];

function isConfirmed(app, flow) {
  return isDeepStrictEqual(selectView(app.getState()), flow.finalView);
}

async function getViewAfterRelaunch(app) {
  return selectView((await app.relaunchStore()).getState());
}

describe.each([...FLOWS, ERASE_FLOW])('$name', (flow) => {
  test('without a fault, the result is confirmed and survives a relaunch', async () => {
    const app = await runFlow(flow);
    expect(isConfirmed(app, flow)).toBe(true);
    expect(await getViewAfterRelaunch(app)).toEqual(flow.finalView);
  });

  describe.each(FAULT_MODES)('when any storage call $name', (faultMode) => {
    test('the streak on the first screen after a relaunch matches the sessions', async () => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        const expectedStreak = calculateStreak(app.device.readStoredSessions(), TODAY);
        const { firstScreenState } = await app.relaunchStore();
        expect(selectStreak(firstScreenState)).toEqual(expectedStreak);
      }
    });

    test('the scheduled reminder after a relaunch matches the settings', async () => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        const { reminderTime } = await getViewAfterRelaunch(app);
        expect(app.device.reminders.scheduledTime).toBe(reminderTime);
      }
    });
  });

  describe.each(FAILURES)('when any storage call $name', (faultMode) => {
    test('the app shows either the result or an error', async () => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        expect(isConfirmed(app, flow) || app.getToast().tone === 'error').toBe(true);
      }
    });

    test('a retry stores the result once', async () => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        await app.dispatch(flow.createRetryThunk());
        expect(await getViewAfterRelaunch(app)).toEqual(flow.finalView);
      }
    });
  });
});

describe.each(FLOWS)('$name', (flow) => {
  test.each(FAULT_MODES)(
    'when any storage call $name, nothing confirmed is lost and nothing is duplicated',
    async (faultMode) => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        const validViews = isConfirmed(app, flow)
          ? [flow.finalView]
          : [flow.initialView, flow.finalView];
        expect(validViews).toContainEqual(await getViewAfterRelaunch(app));
      }
    },
  );
});

describe.each(ATOMIC_FLOWS)('$name', (flow) => {
  test.each(FAILURES)(
    'when any storage call $name, a later write does not store the rejected change',
    async (faultMode) => {
      for (const app of await runFlowPerCall(flow, faultMode)) {
        await app.dispatch(changeSettings({ soundOn: false }));
        expect(await getViewAfterRelaunch(app)).toEqual(selectView(app.getState()));
      }
    },
  );
});
