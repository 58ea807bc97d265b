import { failMatchingCalls } from '../../../dev/interceptStorage';
import { changeSettings, setVoiceOn } from '../../../src/state/slices/settings';
import { createTestDevice } from '../../support/testDevice';
import { launchStore } from '../../support/testStore';

test('a fresh install has defaults that suit an office', async () => {
  const app = await launchStore(createTestDevice(null));
  expect(app.getState().settings).toMatchObject({
    hapticsOn: true,
    soundOn: true,
    playsInSilentMode: false,
    voiceOn: false,
  });
});

test('turning the voice on also turns on "Play in silent mode"', async () => {
  const app = await launchStore();
  await app.dispatch(setVoiceOn(true));
  expect(app.getState().settings).toMatchObject({ voiceOn: true, playsInSilentMode: true });
});

test('simultaneous changes to different settings are both stored', async () => {
  const { device, dispatch } = await launchStore();
  await Promise.all([
    dispatch(changeSettings({ soundOn: false })),
    dispatch(changeSettings({ appearance: 'dark' })),
  ]);
  const app = await launchStore(device);
  expect(app.getState().settings).toMatchObject({ soundOn: false, appearance: 'dark' });
});

test('a change that cannot be stored is reported and not applied', async () => {
  const app = await launchStore();
  app.device.interceptStorageCall = failMatchingCalls(({ isWrite }) => isWrite);
  await app.dispatch(changeSettings({ soundOn: false }));
  expect(app.getToast().text).toBe("Couldn't save your settings. Try again.");
  expect(app.getState().settings.soundOn).toBe(true);
});
