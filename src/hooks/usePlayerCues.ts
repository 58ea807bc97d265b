import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccessibilitySettings } from '../context/AccessibilityContext';
import { useServices } from '../context/ServicesContext';
import { selectSettings } from '../state/slices/settings';
import type { PlayerState } from '../types/player';
import { type Cue, deriveCue } from '../utils/cues';
import { ignoreFailure } from '../utils/ignoreFailure';
import { useAppSelector } from './useStore';

interface MuteControl {
  isMuted: boolean;
  toggleMute: () => void;
}

/** Plays the cues of `player`. Muting silences sounds and voice for this session only. */
export function usePlayerCues(player: PlayerState): MuteControl {
  const { playerFeedback } = useServices();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const { soundOn, hapticsOn, voiceOn, playsInSilentMode } = useAppSelector(selectSettings);
  // With all audio off in Settings, the Player starts muted and unmuting plays the sounds.
  const isAudioOff = !soundOn && !voiceOn;
  const [isMuted, setIsMuted] = useState(isAudioOff);
  const lastUnpausedState = useRef<PlayerState | null>(null);

  const playCue = useEffectEvent(({ type, speech }: Cue) => {
    if (type && hapticsOn) void ignoreFailure(() => playerFeedback.playHaptic(type));
    if (speech && isScreenReaderEnabled) AccessibilityInfo.announceForAccessibility(speech);
    if (isMuted) return;
    if (type && (soundOn || isAudioOff)) void ignoreFailure(() => playerFeedback.playSound(type));
    if (speech && voiceOn && !isScreenReaderEnabled) {
      void ignoreFailure(() => playerFeedback.speakText(speech));
    }
  });

  useEffect(() => {
    void ignoreFailure(() => playerFeedback.configureAudio({ playsInSilentMode }));
  }, [playerFeedback, playsInSilentMode]);

  useEffect(() => {
    const cue = deriveCue(lastUnpausedState.current, player);
    if (player.status !== 'paused') lastUnpausedState.current = player;
    if (cue) playCue(cue);
  }, [player]);

  function toggleMute(): void {
    void ignoreFailure(() => playerFeedback.stopSpeech());
    setIsMuted(!isMuted);
  }

  return { isMuted, toggleMute };
}
