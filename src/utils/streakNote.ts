import type { PlayerState } from '../types/player';
import { formatCount } from './format';
import { buildSession, getRequiredStepCount } from './session';

const MILESTONE_NOTES: Record<number, string> = {
  3: 'Three days in a row. A habit is starting.',
  7: 'A full week of stretching. Well done.',
  14: 'Two weeks without missing a day.',
  30: 'Thirty days. This is part of your day now.',
  90: 'Ninety days. That is a whole season.',
  180: 'Half a year of showing up for yourself.',
  365: 'A whole year, every single day. Remarkable.',
};

/** Explains what the session in `player` did to the streak. */
export function getStreakNote(
  player: PlayerState,
  currentStreak: number,
  isExtended: boolean,
): string {
  if (isExtended) return MILESTONE_NOTES[currentStreak] ?? 'Today counts. See you tomorrow.';
  if (buildSession(player).completed) return 'Today already counts. This one was a bonus.';
  if (player.status === 'ended')
    return "This session ended early, so it doesn't add to your streak.";
  const requiredMoves = formatCount(getRequiredStepCount(player.steps.length), 'move');
  return `This session doesn't add to your streak. Complete at least ${requiredMoves} next time.`;
}
