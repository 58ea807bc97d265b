import { buildSampleRoutine, buildSampleRoutines } from '../../../dev/sampleData';
import { MAX_CUSTOM_ROUTINES } from '../../../src/constants/limits';
import { deleteRoutine, saveRoutine } from '../../../src/state/slices/routines';
import { buildRoutinePlan } from '../../../src/utils/routine';
import { createTestDevice } from '../../support/testDevice';
import { launchStore } from '../../support/testStore';

function launchWithRoutines(routines) {
  return launchStore(createTestDevice({ routines }));
}

test('an edit replaces the routine and keeps its createdAt', async () => {
  const { id, steps, createdAt } = buildSampleRoutine('Lunch');
  const app = await launchWithRoutines([buildSampleRoutine('Lunch')]);
  jest.advanceTimersByTime(60_000);
  await app.dispatch(saveRoutine({ id, name: 'Dinner', steps }));
  expect(app.getState().routines).toEqual([
    { id, name: 'Dinner', steps, createdAt, updatedAt: new Date().toISOString() },
  ]);
});

test('simultaneous saves keep one routine per id, also with equal names', async () => {
  const app = await launchWithRoutines([]);
  const routine = buildSampleRoutine('Lunch');
  await Promise.all(
    ['first', 'first', 'second'].map((id) => app.dispatch(saveRoutine({ ...routine, id }))),
  );
  expect(app.getState().routines.map(({ id }) => id)).toEqual(['second', 'first']);
});

test('deleting a routine keeps its sessions under the stored name', async () => {
  const routine = buildSampleRoutine('Lunch', 1);
  const app = await launchWithRoutines([routine]);
  await app.playPlan(buildRoutinePlan(routine), 60_000);
  await app.dispatch(deleteRoutine(routine.id));
  expect(app.device.readStoredSessions()).toMatchObject([
    { source: 'custom', routineName: 'Lunch' },
  ]);
});

test('a stored step with an unknown moveId is left out of the plan', async () => {
  const routine = buildSampleRoutine('Lunch');
  const steps = [{ moveId: 'unknown', seconds: 30 }, ...routine.steps];
  const app = await launchWithRoutines([{ ...routine, steps }]);
  expect(buildRoutinePlan(app.getState().routines[0]).steps).toEqual(routine.steps);
});

describe('at the routine limit', () => {
  test('a new routine is refused with the reason', async () => {
    const app = await launchWithRoutines(buildSampleRoutines(MAX_CUSTOM_ROUTINES));
    expect(await app.dispatch(saveRoutine(buildSampleRoutine('Lunch')))).toBe(false);
    expect(app.getToast().text).toBe('You can keep 500 routines. Delete one first.');
  });

  test('a stored routine can still be edited', async () => {
    const routines = buildSampleRoutines(MAX_CUSTOM_ROUTINES);
    const app = await launchWithRoutines(routines);
    expect(await app.dispatch(saveRoutine({ ...routines[7], name: 'Lunch' }))).toBe(true);
  });
});
