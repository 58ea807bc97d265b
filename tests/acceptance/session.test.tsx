import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressAndSettle, pressControl } from '../support/renderApp';

test('2: the desk routine runs to 7/7 and History lists the session', async () => {
  await launchApp();
  await pressAndSettle(/^Desk break, 4 min/);
  await pressControl('Start');
  await advanceTime(261_000);
  expect(screen.getByLabelText('Completed: 7/7')).toBeOnTheScreen();
  await pressAndSettle('Done');
  await pressAndSettle('History', 'tab');
  expect(screen.getByLabelText(/^Desk break, .*7 of 7 moves$/)).toBeOnTheScreen();
});
