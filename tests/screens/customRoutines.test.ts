import { screen } from '@testing-library/react-native';
import { ROUTINES_RECORD } from '../../src/services/storage/recordTypes';
import { advanceTime, pressAndSettle, pressControl } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  listConfirmationTitles,
  listDraftSteps,
  listLabels,
  listRoutineSteps,
} from '../support/screenQueries';
import { failStorageWrites } from '../support/testDevice';
import {
  buildDailySessions,
  openHome,
  openRoutineDetail,
  openRoutineInBuilder,
  SHORT_ROUTINE,
} from '../support/userFlows';

const UNKNOWN_STEP = { moveId: 'removed-move', seconds: 30 };

describe('Duplicate', () => {
  test('opens a copy with the same steps and keeps the original', async () => {
    await openRoutineDetail();
    const originalSteps = listRoutineSteps();
    await pressAndSettle('Duplicate');
    expect(getHeading('Short copy')).toBeOnTheScreen();
    expect(listRoutineSteps()).toEqual(originalSteps);

    await pressAndSettle('Back');
    expect(listLabels(/^Start Short/)).toEqual(['Start Short copy', 'Start Short']);
  });

  test('keeps the name within 40 characters', async () => {
    await openRoutineDetail({ ...SHORT_ROUTINE, name: 'a'.repeat(40) });
    await pressAndSettle('Duplicate');

    expect(getHeading(/^a{1,35} copy$/)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('keeps the routine when the confirmation is declined', async () => {
    const { dialogs } = await openRoutineDetail();
    dialogs.requestConfirmation.mockResolvedValue(false);
    await pressAndSettle('Delete');

    expect(listConfirmationTitles(dialogs)).toEqual(['Delete this routine?']);
    expect(getHeading('Short')).toBeOnTheScreen();
  });

  test('returns to Home without the routine', async () => {
    await openRoutineDetail();
    await pressAndSettle('Delete');

    expect(getButton('Build your first routine')).toBeOnTheScreen();
  });

  test('keeps past sessions under their stored name', async () => {
    const [session] = buildDailySessions(0);
    const source = { source: 'custom', routineId: SHORT_ROUTINE.id, routineName: 'Earlier name' };
    await openHome({ sessions: [{ ...session, ...source }] });
    await pressAndSettle('Short');
    await pressAndSettle('Delete');
    await pressAndSettle('History', 'tab');

    expect(screen.getByLabelText(/^Earlier name, /)).toBeOnTheScreen();
  });
});

test.each([
  ['Duplicate', /^Couldn't save the routine/],
  ['Delete', /^Couldn't delete the routine/],
])('a failed %s shows a toast and changes nothing', async (control, message) => {
  const device = await openRoutineDetail();
  failStorageWrites(device);
  await pressAndSettle(control);

  expect(getAlert(message)).toBeOnTheScreen();
  expect(getHeading('Short')).toBeOnTheScreen();
  expect(device.readStoredData(ROUTINES_RECORD.key)).toEqual([SHORT_ROUTINE]);
});

describe('a step with an unknown moveId', () => {
  const routine = { ...SHORT_ROUTINE, steps: [UNKNOWN_STEP, SHORT_ROUTINE.steps[0]] };

  test('does not stop the other steps from running', async () => {
    await openRoutineDetail(routine);
    await pressControl('Start');
    await advanceTime(13_000);

    expect(screen.getByLabelText('Completed: 1/1')).toBeOnTheScreen();
  });

  test('can be removed in the Builder', async () => {
    await openRoutineInBuilder(routine);
    await pressAndSettle('Remove Unavailable move');

    expect(listDraftSteps()).toEqual(['1. Chin tuck']);
  });

  test('disables Start when it is the only step', async () => {
    await openRoutineDetail({ ...routine, steps: [UNKNOWN_STEP] });

    expect(getButton('Start')).toBeDisabled();
  });
});
