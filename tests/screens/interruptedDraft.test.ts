import { screen } from '@testing-library/react-native';
import { pressAndSettle } from '../support/renderApp';
import { listDraftSteps } from '../support/screenQueries';
import { addMoves, enterText, openEmptyBuilder, reportOwnedPlan } from '../support/userFlows';

beforeEach(async () => {
  const device = await openEmptyBuilder();
  await enterText('Routine name', 'Lunch');
  await addMoves('Side neck stretch');
  await reportOwnedPlan(device, null);
  await reportOwnedPlan(device, 'yearly');
  await pressAndSettle('Build your first routine');
});

test('a draft that was open when access ended is restored after access returns', () => {
  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Lunch');
  expect(listDraftSteps()).toEqual(['1. Side neck stretch']);
});

test('a restored draft that is discarded does not come back', async () => {
  await pressAndSettle('Back');
  await pressAndSettle('Build your first routine');

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('');
});
