export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { thumbnail: 12, button: 14, card: 16, featured: 20, pill: 999 } as const;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
export const CARD_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.05)';
export const TRANSITION_MS = 220;
export const THUMBNAIL_SIZE = 52;
/** A second tap within this interval is treated as accidental. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
/** Wider windows, such as an unfolded phone, center the content. */
export const MAX_CONTENT_WIDTH = 520;
