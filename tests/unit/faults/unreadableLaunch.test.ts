import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '../../support/renderApp';
import { CORRUPTION_CASES, createCorruptDevice, UNREADABLE_DATA_MESSAGE } from './corruptions';

/** What Home shows for the intact fixture. */
const HOME_CONTENT = {
  streak: 'Streak: 1 day. Best: 2',
  lastSession: 'Last session: Desk break',
  routines: ['After lunch', 'Détente 🧘 مساء'],
  hasOpenSession: true,
};

/** How Home differs when the whole value is unreadable. Other keys are recomputed or fetched. */
const CHANGES_BY_KEY = {
  'uncrick/routines': { routines: [] },
  'uncrick/sessions/2027-01': {
    streak: 'Streak: 0 days. Best: 2',
    lastSession: 'Last session: Focus: Wrists',
  },
  'uncrick/sessions/2026-12': { streak: 'Streak: 1 day. Best: 1' },
  'uncrick/snapshot': { hasOpenSession: false },
};

/** How Home differs when only one field, or the first item of a list, is invalid. */
const FIELD_CHANGES_BY_KEY = {
  ...CHANGES_BY_KEY,
  'uncrick/routines': { routines: ['Détente 🧘 مساء'] },
  'uncrick/sessions/2027-01': {
    streak: 'Streak: 0 days. Best: 2',
    lastSession: 'Last session: After lunch',
  },
};

/** Lists the matching accessibility labels, each up to its first comma. */
function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map((element) => element.props.accessibilityLabel.split(',')[0]);
}

function readHomeContent() {
  return {
    streak: listLabels(/^Streak: /)[0],
    lastSession: listLabels(/^Last session: /)[0],
    routines: listLabels(/^(After lunch|Détente)/),
    hasOpenSession: screen.queryByRole('button', { name: 'Resume' }) !== null,
  };
}

test.each(CORRUPTION_CASES)(
  'with $corruption under $key, the app opens with the valid data and a notice',
  async ({ key, corruption }) => {
    const { device, countCorruptCopies } = createCorruptDevice({ key, corruption });
    await launchApp(device);
    await advanceTime(1000);

    expect(screen.getByText(UNREADABLE_DATA_MESSAGE)).toBeOnTheScreen();
    expect(countCorruptCopies()).toBe(1);
    if (corruption === 'a field of the wrong type') {
      expect(readHomeContent()).toEqual({ ...HOME_CONTENT, ...FIELD_CHANGES_BY_KEY[key] });
    } else if (key === 'uncrick/settings') {
      expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
    } else {
      expect(readHomeContent()).toEqual({ ...HOME_CONTENT, ...CHANGES_BY_KEY[key] });
    }
  },
);
