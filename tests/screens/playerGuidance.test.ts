import { getMove } from '../../src/data/catalog';
import {
  advanceTime,
  enableScreenReader,
  launchApp,
  pressAndSettle,
  pressControl,
} from '../support/renderApp';
import { getTimer, listAnnouncements } from '../support/screenQueries';
import { openHome, openTab, runShortSession, SHORT_SESSION_MS } from '../support/userFlows';

/** Get ready, 4 minutes of moves and six Next up countdowns. */
const DESK_SESSION_MS = 261_000;
const VOICE_ON = { settings: { voiceOn: true } };
const BEFORE_SWITCH_MS = 25_000;
const AFTER_SWITCH_MS = 27_000;

const SHORT_SESSION_SPEECH = [
  'Get ready: Chin tuck.',
  getMove('chin-tuck').cue,
  'Next up: Side neck stretch.',
  `Left side. ${getMove('side-neck-stretch').cue}`,
  'Switch sides.',
  'Next up: Distance gaze.',
  getMove('distance-gaze').cue,
  'Session complete.',
];

const listArguments = (mockFunction) => mockFunction.mock.calls.flat();

/** Returns the feedback mocks, cleared of the calls before `elapsedMs`. */
async function recordFeedbackFrom(elapsedMs: number, userData = {}) {
  const { playerFeedback } = await runShortSession(elapsedMs, userData);
  Object.values(playerFeedback).forEach((mockFunction) => mockFunction.mockClear());
  return playerFeedback;
}

test('by default the desk routine plays its exact cue sequence as sounds and haptics', async () => {
  const countdown = Array(3).fill('countdownTick');
  const symmetricMove = ['moveStart', ...countdown];
  const oneSidedMove = ['moveStart', 'switchSides', ...countdown];
  const expectedCues = [
    [...symmetricMove, 'moveEnd'],
    [...oneSidedMove, 'moveEnd'],
    [...symmetricMove, 'moveEnd'],
    [...oneSidedMove, 'moveEnd'],
    [...oneSidedMove, 'moveEnd'],
    [...oneSidedMove, 'moveEnd'],
    [...symmetricMove, 'sessionComplete'],
  ].flat();

  const { playerFeedback } = await launchApp();
  await pressControl('Start Desk break');
  await advanceTime(DESK_SESSION_MS);

  expect(listArguments(playerFeedback.playSound)).toEqual(expectedCues);
  expect(listArguments(playerFeedback.playHaptic)).toEqual(expectedCues);
  expect(playerFeedback.speakText).not.toHaveBeenCalled();
});

describe('around a side switch', () => {
  test('a pause before it delays the cue until after Resume', async () => {
    const { playSound } = await recordFeedbackFrom(BEFORE_SWITCH_MS);
    await pressControl('Pause');
    await advanceTime(5000);
    expect(playSound).not.toHaveBeenCalled();

    await pressControl('Resume');
    await advanceTime(3000);
    expect(listArguments(playSound)).toEqual(['switchSides']);
  });

  test('a pause after it does not repeat the cue', async () => {
    const { playSound } = await recordFeedbackFrom(AFTER_SWITCH_MS);
    await pressAndSettle('Pause');
    await pressAndSettle('Resume');

    expect(playSound).not.toHaveBeenCalled();
  });

  test.each([
    ['Skip', 'before', BEFORE_SWITCH_MS],
    ['Skip', 'after', AFTER_SWITCH_MS],
    ['Previous', 'before', BEFORE_SWITCH_MS],
    ['Previous', 'after', AFTER_SWITCH_MS],
  ])('%s %s it plays only the start cue of the other move', async (control, _order, elapsedMs) => {
    const { playSound } = await recordFeedbackFrom(elapsedMs);
    await pressControl(control);
    await advanceTime(3000);

    expect(listArguments(playSound)).toEqual(['moveStart']);
  });

  test('a move restarted with Previous switches sides once more', async () => {
    const { playSound } = await recordFeedbackFrom(37_000);
    await pressControl('Previous');
    await advanceTime(12_000);

    expect(listArguments(playSound)).toEqual(['moveStart', 'switchSides']);
  });
});

describe('voice', () => {
  test('speaks each name, cue and side switch', async () => {
    const { playerFeedback } = await runShortSession(SHORT_SESSION_MS, VOICE_ON);

    expect(listArguments(playerFeedback.speakText)).toEqual(SHORT_SESSION_SPEECH);
  });

  test.each(['Pause', 'Skip', 'Previous', 'End', 'Mute'])(
    'stops at once on %s',
    async (control) => {
      const { stopSpeech } = await recordFeedbackFrom(4000, VOICE_ON);
      await pressControl(control);

      expect(stopSpeech).toHaveBeenCalled();
    },
  );

  test('names the move that Skip leads to, after stopping the earlier speech', async () => {
    const { speakText, stopSpeech } = await recordFeedbackFrom(4000, VOICE_ON);
    await pressControl('Skip');

    expect(listArguments(speakText)).toEqual([expect.stringMatching(/^Side neck stretch\./)]);
    expect(speakText.mock.invocationCallOrder[0]).toBeGreaterThan(
      stopSpeech.mock.invocationCallOrder.at(-1),
    );
  });

  test('gives way to a screen reader, which hears moves and side switches but no ticks', async () => {
    enableScreenReader();
    const { playerFeedback } = await runShortSession(SHORT_SESSION_MS, VOICE_ON);

    expect(listAnnouncements()).toEqual(SHORT_SESSION_SPEECH);
    expect(playerFeedback.speakText).not.toHaveBeenCalled();
  });
});

test('under a screen reader the name of the running timer does not change at each tick', async () => {
  enableScreenReader();
  await runShortSession(5000);
  const initialName = getTimer().props.accessibilityLabel;
  await advanceTime(2000);

  expect(getTimer()).toHaveAccessibleName(initialName);
});

describe('mute and settings', () => {
  test('Mute silences sounds and voice, and keeps haptics', async () => {
    const { playSound, speakText, playHaptic } = await recordFeedbackFrom(0, VOICE_ON);
    await pressControl('Mute');
    await advanceTime(3000);

    expect(playSound).not.toHaveBeenCalled();
    expect(speakText).not.toHaveBeenCalled();
    expect(listArguments(playHaptic)).toEqual(['moveStart']);
  });

  test('Unmute plays later cues and none that were missed', async () => {
    const { playSound } = await recordFeedbackFrom(0);
    await pressControl('Mute');
    await advanceTime(5000);
    await pressControl('Unmute');
    await advanceTime(5000);

    expect(listArguments(playSound)).toEqual(['countdownTick']);
  });

  test.each([
    ['Sounds', 'playSound', 'playHaptic'],
    ['Haptics', 'playHaptic', 'playSound'],
  ])('turning %s off in Settings disables only %s', async (name, disabledMethod, enabledMethod) => {
    const { playerFeedback } = await openTab('Settings');
    await pressAndSettle(name, 'switch');
    await pressAndSettle('Home', 'tab');
    await pressControl('Start Short');
    await advanceTime(3000);

    expect(playerFeedback[disabledMethod]).not.toHaveBeenCalled();
    expect(playerFeedback[enabledMethod]).toHaveBeenCalledWith('moveStart');
  });

  test.each([true, false])(
    'audio is configured with playsInSilentMode: %s',
    async (playsInSilentMode) => {
      const { playerFeedback } = await runShortSession(0, { settings: { playsInSilentMode } });

      expect(playerFeedback.configureAudio).toHaveBeenCalledWith({ playsInSilentMode });
    },
  );
});

test.each([
  ['reject', () => Promise.reject(new Error('Simulated feedback failure'))],
  [
    'throw',
    () => {
      throw new Error('Simulated feedback failure');
    },
  ],
  ['never settle', () => new Promise(() => undefined)],
])('the timer is undisturbed when audio, speech and haptics calls %s', async (_fault, failCall) => {
  const { playerFeedback } = await openHome(VOICE_ON);
  Object.values(playerFeedback).forEach((method) => method.mockImplementation(failCall));
  await pressControl('Start Short');
  await advanceTime(4000);
  await pressControl('Skip');
  await advanceTime(2000);

  expect(getTimer()).toHaveTextContent('0:18');
});
