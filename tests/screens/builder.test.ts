import { fireEvent, screen } from '@testing-library/react-native';
import { buildSampleRoutine } from '../../dev/sampleData';
import { ROUTINES_RECORD } from '../../src/services/storage/recordTypes';
import { performSystemBack, SYSTEM_BACK_NAME } from '../support/gestures';
import { advanceTime, pressAndSettle, pressControl } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  listAnnouncements,
  listConfirmationTitles,
  listDraftSteps,
  listRoutineSteps,
  queryButton,
} from '../support/screenQueries';
import { failStorageWrites } from '../support/testDevice';
import {
  addMoves,
  enterText,
  openEmptyBuilder,
  openHome,
  openRoutineInBuilder,
  SHORT_ROUTINE,
} from '../support/userFlows';

const SECONDS_LABEL = 'Seconds for Chin tuck';
const ORIGINAL_STEPS = ['1. Chin tuck', '2. Side neck stretch', '3. Distance gaze'];

let device;

const readStoredRoutines = () => device.readStoredData(ROUTINES_RECORD.key);
const getSecondsField = () => screen.getByLabelText(SECONDS_LABEL);
const getNameField = () => screen.getByLabelText('Routine name');

async function saveWithName(name: string) {
  await enterText('Routine name', name);
  await pressAndSettle('Save');
}

describe('editing a routine', () => {
  beforeEach(async () => {
    device = await openRoutineInBuilder();
  });

  describe('name', () => {
    test.each([
      ['is trimmed', '  Lunch  ', 'Lunch'],
      ['has spaces for pasted line breaks', 'After\r\nlunch\nbreak', 'After lunch break'],
      ['keeps accents, emoji and right-to-left text', 'Café 🧘 تمدد', 'Café 🧘 تمدد'],
      ['can have 40 code points', '🧘'.repeat(40), '🧘'.repeat(40)],
    ])('%s', async (_rule, typedName, expectedName) => {
      await saveWithName(typedName);

      expect(readStoredRoutines()).toMatchObject([{ id: SHORT_ROUTINE.id, name: expectedName }]);
      expect(getHeading(expectedName)).toBeOnTheScreen();
    });

    test.each([
      ['only spaces', '   ', 'Give your routine a name.'],
      ['41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ])('with %s shows an error, saves nothing and keeps the draft', async (_rule, name, error) => {
      await saveWithName(name);

      expect(getAlert(error)).toBeOnTheScreen();
      expect(readStoredRoutines()).toEqual([SHORT_ROUTINE]);
      expect(getNameField().props.value).toBe(name);
    });

    test('has its error announced, and cleared by a valid name', async () => {
      await saveWithName('');
      expect(listAnnouncements()).toEqual(['Give your routine a name.']);

      await enterText('Routine name', 'Lunch');
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
  });

  describe('seconds', () => {
    test.each([
      ['is rounded to the nearest 5', { 42: '40', 43: '45' }],
      ['is clamped to 10–180', { 0: '10', 200: '180' }],
      ['restores the previous value when empty or not a number', { '': '60', abc: '60' }],
    ])('typed input %s', async (_rule, expectedByInput) => {
      for (const [input, expectedValue] of Object.entries(expectedByInput)) {
        await enterText(SECONDS_LABEL, '60');
        await enterText(SECONDS_LABEL, input);

        expect(getSecondsField()).toHaveDisplayValue(expectedValue);
      }
    });

    test('a value typed digit by digit is saved while its field keeps the focus', async () => {
      fireEvent.changeText(getSecondsField(), '');
      for (const digit of '125') {
        fireEvent.changeText(getSecondsField(), getSecondsField().props.value + digit);
      }
      await pressAndSettle('Save');

      expect(listRoutineSteps()[0]).toBe('Chin tuck, 125 seconds');
    });

    test('each quick tap on the stepper changes the running total by 5 s', async () => {
      await pressControl('Lengthen Chin tuck');
      await pressControl('Lengthen Chin tuck');
      expect(screen.getByLabelText('Total: 50 s')).toBeOnTheScreen();

      await pressControl('Shorten Chin tuck');
      expect(screen.getByLabelText('Total: 45 s')).toBeOnTheScreen();
    });

    test('a held stepper repeats until it is released', async () => {
      fireEvent(getButton('Lengthen Chin tuck'), 'longPress');
      for (let index = 0; index < 5; index += 1) await advanceTime(100);
      fireEvent(getButton('Lengthen Chin tuck'), 'pressOut');
      const releasedValue = getSecondsField().props.value;
      await advanceTime(1000);

      expect(Number(releasedValue)).toBeGreaterThan(20);
      expect(getSecondsField()).toHaveDisplayValue(releasedValue);
    });

    test.each([
      ['Lengthen', '180', '170'],
      ['Shorten', '10', '20'],
    ])('holding %s stops at %s', async (action, limit, initialValue) => {
      await enterText(SECONDS_LABEL, initialValue);
      fireEvent(getButton(`${action} Chin tuck`), 'longPress');
      await advanceTime(3000);

      expect(getSecondsField()).toHaveDisplayValue(limit);
      expect(getButton(`${action} Chin tuck`)).toBeDisabled();
    });
  });

  describe('moves', () => {
    test('the same move can appear twice, each with its own seconds', async () => {
      await addMoves('Distance gaze');
      await pressAndSettle('Save');

      expect(listRoutineSteps().slice(2)).toEqual([
        'Distance gaze, 10 seconds',
        'Distance gaze, 30 seconds',
      ]);
    });

    test("the picker filters with the Library's chips", async () => {
      await pressAndSettle('Add moves');
      await pressAndSettle('Floor', 'checkbox');

      expect(getButton('Add Butterfly')).toBeOnTheScreen();
      expect(queryButton('Add Side neck stretch')).not.toBeOnTheScreen();
    });

    test('Remove takes out one row and renumbers the others', async () => {
      await pressAndSettle('Remove Side neck stretch');

      expect(listDraftSteps()).toEqual(['1. Chin tuck', '2. Distance gaze']);
    });

    test.each([
      ['Move up', ['1. Side neck stretch', '2. Chin tuck', '3. Distance gaze']],
      ['Move down', ['1. Chin tuck', '2. Distance gaze', '3. Side neck stretch']],
    ])('%s reorders as far as the end of the list', async (action, expectedSteps) => {
      await pressAndSettle(`${action}: Side neck stretch`);

      expect(listDraftSteps()).toEqual(expectedSteps);
      expect(getButton(`${action}: Side neck stretch`)).toBeDisabled();
    });
  });

  describe.each([
    ['the header button', () => pressAndSettle('Back')],
    [SYSTEM_BACK_NAME, performSystemBack],
  ])('leaving with %s', (_control, leaveBuilder) => {
    test('asks "Discard changes?" and keeps the draft when declined', async () => {
      device.dialogs.requestConfirmation.mockResolvedValue(false);
      await enterText('Routine name', 'Lunch');
      await leaveBuilder();

      expect(listConfirmationTitles(device.dialogs)).toEqual(['Discard changes?']);
      expect(getNameField()).toHaveDisplayValue('Lunch');
    });

    test('discards the changes when confirmed', async () => {
      await enterText(SECONDS_LABEL, '60');
      await leaveBuilder();

      expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
      expect(listRoutineSteps()[0]).toBe('Chin tuck, 10 seconds');
    });
  });

  test('leaving without changes asks nothing', async () => {
    await pressAndSettle('Back');

    expect(device.dialogs.requestConfirmation).not.toHaveBeenCalled();
    expect(getHeading('Short')).toBeOnTheScreen();
  });

  test('a failed save shows a toast and keeps the draft and the stored routine', async () => {
    failStorageWrites(device);
    await saveWithName('Lunch');

    expect(getAlert(/^Couldn't save the routine/)).toBeOnTheScreen();
    expect(getNameField()).toHaveDisplayValue('Lunch');
    expect(listDraftSteps()).toEqual(ORIGINAL_STEPS);
    expect(readStoredRoutines()).toEqual([SHORT_ROUTINE]);
  });
});

describe('a new routine', () => {
  test('without moves shows an error and is not saved', async () => {
    device = await openEmptyBuilder();
    await saveWithName('Lunch');

    expect(getAlert('Add at least one move.')).toBeOnTheScreen();
    expect(readStoredRoutines()).toEqual([]);
  });

  test('opens in Routine Detail after Save, and Back leads to its card on Home', async () => {
    device = await openEmptyBuilder();
    await addMoves('Overhead reach');
    await saveWithName('Lunch');
    expect(getHeading('Lunch')).toBeOnTheScreen();

    await pressAndSettle('Back');
    expect(getButton('Start Lunch')).toBeOnTheScreen();
    expect(device.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test('can have the name of another routine', async () => {
    device = await openHome();
    await pressAndSettle('New routine');
    await addMoves('Overhead reach');
    await saveWithName('Short');

    expect(readStoredRoutines()).toMatchObject([{ name: 'Short' }, { name: 'Short' }]);
  });
});

test('a 31st move is refused with the reason', async () => {
  await openRoutineInBuilder(buildSampleRoutine('Long', 29));
  await pressAndSettle('Add moves');
  await pressAndSettle('Add Overhead reach');
  await pressAndSettle('Add Distance gaze');

  expect(getAlert(/up to 30 moves/)).toBeOnTheScreen();
  expect(getButton('Done · 30 moves')).toBeOnTheScreen();
});
