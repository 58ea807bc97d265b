import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { createDevicePlayerFeedback } from '../../../src/services/devicePlayerFeedback';
import type { PlayerFeedback } from '../../../src/services/playerFeedback';
import type { CueType } from '../../../src/types/cue';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
// Jest gives every asset the same id, so each sound is replaced with its file name.
jest.mock('../../../assets/sounds/countdownTick.wav', () => 'countdownTick.wav');
jest.mock('../../../assets/sounds/moveStart.wav', () => 'moveStart.wav');
jest.mock('../../../assets/sounds/moveEnd.wav', () => 'moveEnd.wav');
jest.mock('../../../assets/sounds/switchSides.wav', () => 'switchSides.wav');
jest.mock('../../../assets/sounds/sessionComplete.wav', () => 'sessionComplete.wav');

const CUE_TYPES: CueType[] = [
  'countdownTick',
  'moveStart',
  'moveEnd',
  'switchSides',
  'sessionComplete',
];

/** Resolves with `value` when the test runs the fake timers. */
function resolveLater<Value>(value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), 1000));
}

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

let feedback: PlayerFeedback;
let playerCalls: string[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  playerCalls = [];
  jest.mocked(createAudioPlayer).mockImplementation(
    (source) =>
      ({
        pause: () => playerCalls.push(`${source} pause`),
        seekTo: async (seconds: number) => playerCalls.push(`${source} seekTo ${seconds}`),
        play: () => playerCalls.push(`${source} play`),
      }) as unknown as AudioPlayer,
  );
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([]);
  feedback = createDevicePlayerFeedback();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('sound', () => {
  it('loads nothing at launch', () => {
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it.each([true, false])(
    'mixes with other audio when playsInSilentMode is %s',
    async (playsInSilentMode) => {
      await feedback.configureAudio({ playsInSilentMode });

      expect(setAudioModeAsync).toHaveBeenCalledWith({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode,
        shouldPlayInBackground: false,
      });
    },
  );

  it('creates one player per sound across sessions', async () => {
    await feedback.configureAudio({ playsInSilentMode: false });
    await feedback.configureAudio({ playsInSilentMode: true });

    expect(jest.mocked(createAudioPlayer).mock.calls).toEqual(
      CUE_TYPES.map((cueType) => [`${cueType}.wav`, { keepAudioSessionActive: true }]),
    );
  });

  it.each(CUE_TYPES)('plays the %s sound from its start', async (cueType) => {
    await feedback.configureAudio({ playsInSilentMode: false });

    await feedback.playSound(cueType);

    expect(playerCalls).toEqual([
      `${cueType}.wav pause`,
      `${cueType}.wav seekTo 0`,
      `${cueType}.wav play`,
    ]);
  });

  it('holds a sound until the audio mode is set', async () => {
    jest.mocked(setAudioModeAsync).mockReturnValue(resolveLater(undefined));
    void feedback.configureAudio({ playsInSilentMode: false });

    void feedback.playSound('moveStart');
    await flushPromises();
    expect(playerCalls).toEqual([]);

    await jest.runAllTimersAsync();
    expect(playerCalls).toContain('moveStart.wav play');
  });

  it('rejects a sound before configureAudio', async () => {
    await expect(feedback.playSound('moveStart')).rejects.toThrow('before configureAudio');
  });
});

describe('haptics', () => {
  it.each([
    ['countdownTick', ['light']],
    ['moveStart', ['heavy']],
    ['moveEnd', ['heavy', 'medium']],
    ['switchSides', ['medium', 'heavy', 'medium']],
    ['sessionComplete', ['light', 'medium', 'heavy', 'heavy']],
  ] as const)('plays %s as %j', async (cueType, expectedStyles) => {
    void feedback.playHaptic(cueType);
    await jest.runAllTimersAsync();

    expect(jest.mocked(impactAsync).mock.calls.flat()).toEqual(expectedStyles);
  });

  it('plays only the first pulse at once', async () => {
    void feedback.playHaptic('switchSides');
    await flushPromises();

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('speech', () => {
  it('speaks with an English voice', async () => {
    await feedback.speakText('Switch sides');

    expect(Speech.speak).toHaveBeenCalledWith('Switch sides', { language: 'en' });
  });

  it('waits until the current speech has stopped', async () => {
    jest.mocked(Speech.stop).mockReturnValueOnce(resolveLater(undefined));

    void feedback.speakText('Switch sides');
    await flushPromises();
    expect(Speech.speak).not.toHaveBeenCalled();

    await jest.runAllTimersAsync();
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('stops speech synchronously', () => {
    void feedback.stopSpeech();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('stays silent when stopSpeech overlaps speakText', async () => {
    await Promise.all([feedback.speakText('Neck tilt'), feedback.stopSpeech()]);

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('stays silent when stopSpeech is called while the engine starts', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(resolveLater([]));
    void feedback.speakText('Neck tilt');
    await flushPromises();

    await feedback.stopSpeech();
    await jest.runAllTimersAsync();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('speaks only the last of overlapping texts', async () => {
    await Promise.all([feedback.speakText('Neck tilt'), feedback.speakText('Wrist circles')]);

    expect(jest.mocked(Speech.speak).mock.calls).toEqual([['Wrist circles', { language: 'en' }]]);
  });

  it('speaks a text that directly follows stopSpeech', async () => {
    await Promise.all([feedback.stopSpeech(), feedback.speakText('Wrist circles')]);

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('speaks when the engine cannot list its voices', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('No voice list'));

    await feedback.speakText('Neck tilt');

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });
});
