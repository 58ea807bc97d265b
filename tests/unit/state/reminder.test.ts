import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { eraseAllData } from '../../../src/state/eraseAllData';
import {
  requestExactAlarms,
  selectIsReminderActive,
  setReminderOn,
  setReminderTime,
  syncReminder,
} from '../../../src/state/slices/reminder';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { launchStore } from '../../support/testStore';
import { deferNextCall } from './deferNextCall';

jest.mock('../../../src/services/systemLinks');

/** The reminder is on for 10:00, and the call log is empty. */
async function launchWithReminder() {
  const app = await launchStore();
  await app.dispatch(setReminderOn(true));
  app.device.reminders.callLog = [];
  return { ...app, reminders: app.device.reminders };
}

describe('changes', () => {
  test('turning it on schedules 10:00 by default', async () => {
    const { reminders } = await launchWithReminder();
    expect(reminders.scheduledTime).toBe('10:00');
  });

  test.each([
    ['changing the time', () => setReminderTime('08:30'), ['cancel', 'schedule 08:30']],
    ['turning it off', () => setReminderOn(false), ['cancel']],
    ['erasing all data', eraseAllData, ['cancel']],
  ])('%s updates the schedule', async (_change, createThunk, expectedCalls) => {
    const { dispatch, reminders } = await launchWithReminder();
    await dispatch(createThunk());
    expect(reminders.callLog).toEqual(expectedCalls);
  });

  test('changing the time while it is off schedules nothing', async () => {
    const app = await launchStore();
    await app.dispatch(setReminderTime('08:30'));
    expect(app.device.reminders.callLog).toEqual([]);
  });

  test.each(['cancel', 'schedule'])(
    'a failed %s is reported, and completed in the next foreground',
    async (methodName) => {
      const { dispatch, getToast, reminders } = await launchWithReminder();
      jest.spyOn(reminders, methodName).mockRejectedValueOnce(new Error('Scheduler failure'));
      await dispatch(setReminderTime('08:30'));
      expect(getToast().text).toBe("Couldn't update the reminder. Try again.");
      await dispatch(syncReminder());
      expect(reminders.scheduledTime).toBe('08:30');
    },
  );
});

describe('permission', () => {
  test.each(['denied', 'undetermined'])(
    'a prompt that ends %s saves the reminder as off with a note',
    async (promptResult) => {
      const app = await launchStore();
      app.device.reminders.promptResult = promptResult;
      await app.dispatch(setReminderOn(true));
      expect(app.getState()).toMatchObject({
        settings: { reminderOn: false },
        reminder: { isPermissionRefused: true },
      });
    },
  );

  test('launch does not prompt', async () => {
    const app = await launchStore();
    expect(app.device.reminders.permissionStatus).toBe('undetermined');
  });

  test.each([
    [['denied'], false],
    [['undetermined'], false],
    [['denied', 'granted'], true],
  ])(
    'after it changes to %j in system settings, the toggle is %s',
    async (statuses, isExpected) => {
      const { dispatch, getState, reminders } = await launchWithReminder();
      for (const permissionStatus of statuses) {
        reminders.permissionStatus = permissionStatus;
        await dispatch(syncReminder());
      }
      expect(selectIsReminderActive(getState())).toBe(isExpected);
    },
  );
});

describe('launch and foregrounding', () => {
  test('leave a current reminder alone', async () => {
    const { device, dispatch, reminders } = await launchWithReminder();
    await dispatch(syncReminder());
    await launchStore(device);
    expect(reminders.callLog).toEqual([]);
  });

  test.each([
    ['it is missing', ({ reminders }) => (reminders.scheduledTime = null)],
    ['the time zone changed', ({ device }) => (device.clock.getTimeZone = () => 'Asia/Kathmandu')],
    ['the exact-alarm setting was opened', ({ dispatch }) => dispatch(requestExactAlarms())],
  ])('reschedule once when %s', async (_cause, applyCause) => {
    const app = await launchWithReminder();
    await applyCause(app);
    await app.dispatch(syncReminder());
    await launchStore(app.device);
    expect(app.reminders.callLog.filter((call) => call !== 'cancel')).toEqual(['schedule 10:00']);
  });

  test('reschedule when the exact-alarm setting was opened during another change', async () => {
    const { dispatch, reminders } = await launchWithReminder();
    const answerPermission = deferNextCall(reminders, 'getPermissionStatus');
    void dispatch(setReminderTime('08:30'));
    void dispatch(requestExactAlarms());
    await jest.advanceTimersByTimeAsync(0);
    await answerPermission('granted');
    reminders.callLog = [];
    await dispatch(syncReminder());
    expect(reminders.callLog).toEqual(['cancel', 'schedule 08:30']);
  });
});

describe('changes in any order and at any speed', () => {
  const CHANGES = {
    turnOn: { createThunk: () => setReminderOn(true), effect: { isOn: true } },
    turnOff: { createThunk: () => setReminderOn(false), effect: { isOn: false } },
    setMorning: { createThunk: () => setReminderTime('07:15'), effect: { time: '07:15' } },
    setEvening: { createThunk: () => setReminderTime('21:45'), effect: { time: '21:45' } },
    foreground: { createThunk: () => syncReminder(), effect: {} },
    openExactAlarms: { createThunk: requestExactAlarms, effect: {} },
    erase: { createThunk: eraseAllData, effect: { isOn: false, time: '10:00' } },
  };

  /** Delays each call of `reminders` by the next of `latenciesMs`. */
  function delayCalls(reminders, latenciesMs) {
    let callCount = 0;
    for (const methodName of ['requestPermission', 'isReminderScheduled', 'schedule', 'cancel']) {
      const callMethod = reminders[methodName];
      reminders[methodName] = async (argument) => {
        const latencyMs = latenciesMs[callCount++ % latenciesMs.length];
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
        return callMethod(argument);
      };
    }
  }

  test('never schedule a second reminder, and end with the last choice', async () => {
    const changesArbitrary = array(
      record({ name: constantFrom(...Object.keys(CHANGES)), gapMs: nat(50) }),
    );
    const latenciesArbitrary = array(nat(100), { minLength: 1 });
    await assert(
      asyncProperty(changesArbitrary, latenciesArbitrary, async (changes, latenciesMs) => {
        const { device, dispatch } = await launchStore();
        delayCalls(device.reminders, latenciesMs);
        const expected = { isOn: false, time: '10:00' };
        for (const { name, gapMs } of changes) {
          void dispatch(CHANGES[name].createThunk());
          Object.assign(expected, CHANGES[name].effect);
          await jest.advanceTimersByTimeAsync(gapMs);
        }
        await jest.runAllTimersAsync();
        expect(device.reminders.callLog.join()).not.toMatch(/schedule \d\d:\d\d,schedule/);
        expect(device.reminders.scheduledTime).toBe(expected.isOn ? expected.time : null);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
