import { failMatchingCalls } from '../../../dev/interceptStorage';
import { loadHistory, selectSessions } from '../../../src/state/slices/history';
import { loadLaunchData } from '../../../src/state/slices/launch';
import { createFixtureDevice, FIXTURE_KEYS, getFixtureData } from '../../support/fixtureDevice';
import { createTestStore } from '../../support/testStore';

/** The empty key stands for getAllKeys. Launch does not read the older month. */
const LAUNCH_KEYS = ['', ...FIXTURE_KEYS.filter((key) => key !== 'uncrick/sessions/2026-12')];

describe.each(LAUNCH_KEYS)('when launch cannot read the key "%s"', (failingKey) => {
  async function launchWithFailingRead() {
    const app = createTestStore(createFixtureDevice());
    app.device.interceptStorageCall = failMatchingCalls(({ key }) => key === failingKey);
    await app.dispatch(loadLaunchData());
    return app;
  }

  test('it fails instead of showing an empty result', async () => {
    const app = await launchWithFailingRead();
    expect(app.getState().launch).toBe('failed');
  });

  test('Retry loads the data', async () => {
    const app = await launchWithFailingRead();
    app.device.interceptStorageCall = null;
    await app.dispatch(loadLaunchData());
    await app.dispatch(loadHistory());
    expect(app.getState()).toMatchObject({
      launch: 'loaded',
      access: { entitlement: getFixtureData('uncrick/entitlement') },
      settings: { onboardingDone: true },
      player: { status: 'paused' },
      routines: getFixtureData('uncrick/routines'),
    });
    expect(selectSessions(app.getState())).toHaveLength(4);
  });
});
