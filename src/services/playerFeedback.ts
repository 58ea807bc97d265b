import type { CueType } from '../types/cue';

/** Sound, haptics and speech. Callers apply the user's settings and ignore rejections. */
export interface PlayerFeedback {
  /** Configures the audio session and loads the sounds. Called before a session's first cue. */
  configureAudio(options: { playsInSilentMode: boolean }): Promise<void>;
  playSound(cueType: CueType): Promise<void>;
  playHaptic(cueType: CueType): Promise<void>;
  /** Replaces any speech in progress. System voices may use the network, so `text` is never user input. */
  speakText(text: string): Promise<void>;
  stopSpeech(): Promise<void>;
}
