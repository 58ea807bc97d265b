/** A moment of a session that has its own sound and haptic pattern. */
export type CueType = 'moveStart' | 'switchSides' | 'countdownTick' | 'moveEnd' | 'sessionComplete';
