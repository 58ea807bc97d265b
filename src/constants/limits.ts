export const MAX_ROUTINE_NAME_LENGTH = 40;
export const MAX_ROUTINE_STEPS = 30;
/** Keeps the routines value near 1 MB at worst; Android cannot read a value above about 2 MB. */
export const MAX_CUSTOM_ROUTINES = 500;
export const MIN_STEP_SECONDS = 10;
export const MAX_STEP_SECONDS = 180;
export const STEP_SECONDS_INCREMENT = 5;
export const MAX_FOCUS_MOVES = 15;
/** An ended session with fewer active seconds is discarded. */
export const MIN_LOGGED_SECONDS = 30;
