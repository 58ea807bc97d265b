import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Speech from 'expo-speech';
import countdownTickSound from '../../assets/sounds/countdownTick.wav';
import moveEndSound from '../../assets/sounds/moveEnd.wav';
import moveStartSound from '../../assets/sounds/moveStart.wav';
import sessionCompleteSound from '../../assets/sounds/sessionComplete.wav';
import switchSidesSound from '../../assets/sounds/switchSides.wav';
import type { CueType } from '../types/cue';
import type { PlayerFeedback } from './playerFeedback';

const { Light, Medium, Heavy } = ImpactFeedbackStyle;

/** One pulse per note of the cue's sound. Android's success and warning presets feel alike. */
const HAPTIC_PATTERNS: Record<CueType, ImpactFeedbackStyle[]> = {
  countdownTick: [Light],
  moveStart: [Heavy],
  moveEnd: [Heavy, Medium],
  switchSides: [Medium, Heavy, Medium],
  sessionComplete: [Light, Medium, Heavy, Heavy],
};
const PULSE_INTERVAL_MS = 150;

export function createDevicePlayerFeedback(): PlayerFeedback {
  return { ...createSoundFeedback(), ...createSpeechFeedback(), playHaptic };
}

function createSoundPlayers(): Record<CueType, AudioPlayer> {
  // By default iOS deactivates the audio session after each sound, which cuts off speech.
  const options = { keepAudioSessionActive: true };
  return {
    countdownTick: createAudioPlayer(countdownTickSound, options),
    moveStart: createAudioPlayer(moveStartSound, options),
    moveEnd: createAudioPlayer(moveEndSound, options),
    switchSides: createAudioPlayer(switchSidesSound, options),
    sessionComplete: createAudioPlayer(sessionCompleteSound, options),
  };
}

function createSoundFeedback(): Pick<PlayerFeedback, 'configureAudio' | 'playSound'> {
  let players: Record<CueType, AudioPlayer> | undefined;
  let audioModeRequest: Promise<void> | undefined;

  return {
    async configureAudio({ playsInSilentMode }) {
      players ??= createSoundPlayers();
      audioModeRequest = setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode,
        shouldPlayInBackground: false,
      });
      await audioModeRequest;
    },

    async playSound(cueType) {
      if (!players) {
        throw new Error(`playSound('${cueType}') was called before configureAudio`);
      }
      // A sound played in the system's default audio mode would stop the user's music.
      await audioModeRequest;
      const player = players[cueType];
      // On Android, seeking a finished player restarts it and bypasses play()'s silent mode check.
      player.pause();
      await player.seekTo(0);
      player.play();
    },
  };
}

function createSpeechFeedback(): Pick<PlayerFeedback, 'speakText' | 'stopSpeech'> {
  let latestRequestId = 0;
  let engineStartup: Promise<unknown> | undefined;

  return {
    async speakText(text) {
      latestRequestId += 1;
      const requestId = latestRequestId;
      // Android buffers text while its engine starts, and stop() does not clear that buffer.
      // The voice query settles only after startup; its result is not needed.
      engineStartup ??= Speech.getAvailableVoicesAsync().catch(() => undefined);
      await Promise.all([engineStartup, Speech.stop()]);
      if (requestId === latestRequestId) {
        // On Android the library reads `language` as a bare language code, without a region.
        Speech.speak(text, { language: 'en' });
      }
    },

    async stopSpeech() {
      latestRequestId += 1;
      await Speech.stop();
    },
  };
}

async function playHaptic(cueType: CueType): Promise<void> {
  for (const [index, style] of HAPTIC_PATTERNS[cueType].entries()) {
    if (index > 0) {
      await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS));
    }
    await impactAsync(style);
  }
}
