import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enableScreenReader,
  pressAndSettle,
  setSystemColorScheme,
} from '../support/renderApp';
import { getAlert, listAnnouncements } from '../support/screenQueries';
import { SCREEN_STATES } from '../support/screenStates';
import { measureTextContrast } from '../support/textContrast';
import { openEmptyBuilder, openPaywall } from '../support/userFlows';

/** A Pressable gives its native view `onClick`; a pressable Text keeps `onPress`. */
function listControls() {
  return screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === 'string' &&
        (props.onClick || props.onPress || props.onChangeText || props.onChange),
    )
    .filter((node) => !isHiddenFromAccessibility(node))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props.accessibilityLabel,
    }));
}

describe.each(Object.entries(SCREEN_STATES))('%s', (_name, openScreen) => {
  beforeEach(() => openScreen());

  test('has a heading, and a role and a name on every control', () => {
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(listControls().filter(({ role, name }) => !role || !name?.trim())).toEqual([]);
  });

  test('has a text contrast of at least 4.5:1 in both themes', async () => {
    for (const colorScheme of ['light', 'dark']) {
      await setSystemColorScheme(colorScheme);

      expect(measureTextContrast().filter(({ ratio }) => ratio < 4.5)).toEqual([]);
    }
  });
});

test('listControls finds buttons and text fields', async () => {
  await openEmptyBuilder();

  expect(listControls()).toEqual(
    expect.arrayContaining([
      { role: 'button', name: 'Save' },
      { role: 'textbox', name: 'Routine name' },
    ]),
  );
});

describe('a toast', () => {
  async function showToast() {
    await openPaywall('refuse');
    await pressAndSettle(/^Buy/);
  }

  test('is announced once', async () => {
    await showToast();

    expect(listAnnouncements()).toEqual(['Purchase canceled']);
  });

  test('disappears within 10 s', async () => {
    await showToast();
    await advanceTime(10_000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('stays longer under a screen reader', async () => {
    enableScreenReader();
    await showToast();
    await advanceTime(10_000);

    expect(getAlert('Purchase canceled')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await showToast();
    await pressAndSettle('Dismiss');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
