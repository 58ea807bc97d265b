import type { CueType } from '../types/cue';
import type { PlayerState } from '../types/player';
import { capitalizeText } from './format';
import { getCurrentMove, getRemainingSeconds, getSide, isCountingDown } from './player';

const COUNTDOWN_SECONDS = 3;

export interface Cue {
  /** The sound and haptic pattern, or null for speech only. */
  type: CueType | null;
  /** Bundled text for the voice or the screen reader. */
  speech: string | null;
}

function buildPhaseCue(previous: PlayerState | null, next: PlayerState): Cue {
  const move = getCurrentMove(next);
  if (next.phase === 'ready') return { type: null, speech: `Get ready: ${move.name}.` };
  if (next.phase === 'transition') return { type: 'moveEnd', speech: `Next up: ${move.name}.` };

  const isAnnounced = previous?.index === next.index && previous.phase !== 'running';
  const nameSentence = isAnnounced ? '' : `${move.name}. `;
  const side = getSide(next);
  const sideSentence = side ? `${capitalizeText(side)} side. ` : '';
  return { type: 'moveStart', speech: nameSentence + sideSentence + move.cue };
}

/**
 * Derives the cue for a change of the player state. One change yields at most one cue, so a late
 * tick causes no burst. `previous` is the last state that was not paused: a move reached while
 * paused then gets its cue on Resume, and no cue repeats.
 */
export function deriveCue(previous: PlayerState | null, next: PlayerState): Cue | null {
  if (next.status === 'finished' && previous?.status !== 'finished') {
    return { type: 'sessionComplete', speech: 'Session complete.' };
  }
  if (!isCountingDown(next)) return null;

  const isSamePhase =
    previous?.index === next.index &&
    previous.phase === next.phase &&
    previous.remainingMs >= next.remainingMs;
  if (!isSamePhase) return buildPhaseCue(previous, next);
  if (getSide(previous) !== getSide(next)) return { type: 'switchSides', speech: 'Switch sides.' };

  const remainingSeconds = getRemainingSeconds(next);
  const isCountdownSecond =
    next.phase === 'running' &&
    remainingSeconds <= COUNTDOWN_SECONDS &&
    remainingSeconds !== getRemainingSeconds(previous);
  return isCountdownSecond ? { type: 'countdownTick', speech: null } : null;
}
