import { buildSampleRoutine, buildSampleSession } from '../../../dev/sampleData';
import { ENTITLEMENT_RECORD } from '../../../src/services/storage/recordTypes';
import { eraseAllData } from '../../../src/state/eraseAllData';
import { storeSession } from '../../../src/state/slices/history';
import { saveRoutine } from '../../../src/state/slices/routines';
import { changeSettings } from '../../../src/state/slices/settings';
import { TODAY } from '../../support/testStore';
import { FAILURES, runFlow, runFlowPerCall, STOPS } from './faultInjection';
import { ERASE_FLOW, selectView } from './writeFlows';

test('erasing keeps only the entitlement', async () => {
  const { device } = await runFlow(ERASE_FLOW);
  expect([...device.storedValues.keys()]).toEqual([ENTITLEMENT_RECORD.key]);
});

test('erasing closes the open session', async () => {
  const app = await runFlow(ERASE_FLOW);
  expect(app.getPlayer()).toBeNull();
});

test.each([...FAILURES, ...STOPS])(
  'when any storage call $name, onboarding follows only a complete erase',
  async (faultMode) => {
    for (const app of await runFlowPerCall(ERASE_FLOW, faultMode)) {
      const isErased = app.device.storedValues.size === 1;
      const { stage } = selectView((await app.relaunchStore()).getState());
      expect(stage).toBe(isErased ? 'onboarding' : 'granted');
    }
  },
);

describe.each(FAILURES)('when any storage call $name', (faultMode) => {
  test('writes after a successful retry bring no erased data back', async () => {
    for (const app of await runFlowPerCall(ERASE_FLOW, faultMode)) {
      await app.dispatch(eraseAllData());
      await app.dispatch(changeSettings({ onboardingDone: true }));
      await app.dispatch(saveRoutine(buildSampleRoutine('Dinner')));
      await app.dispatch(storeSession(buildSampleSession(TODAY)));
      expect(selectView(app.getState())).toEqual({
        stage: 'granted',
        sessionDays: [TODAY],
        streak: { current: 1, best: 1 },
        routineNames: ['Dinner'],
        reminderTime: null,
      });
    }
  });
});

test.each(FAILURES.filter(({ isLasting }) => !isLasting))(
  'when any storage call $name, the app shows what is still stored',
  async (faultMode) => {
    for (const app of await runFlowPerCall(ERASE_FLOW, faultMode)) {
      const relaunchedApp = await app.relaunchStore();
      expect(selectView(app.getState())).toEqual(selectView(relaunchedApp.getState()));
    }
  },
);
