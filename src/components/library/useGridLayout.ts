import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_PRESETS } from '../../constants/typography';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export const GRID_GAP = SPACING.md;
export const CARD_PADDING = 6;
/** Two lines of name and one of details. */
const CAPTION_HEIGHT = 2 * TEXT_PRESETS.label.lineHeight + TEXT_PRESETS.caption.lineHeight;

interface GridLayout {
  columnCount: number;
  cardWidth: number;
  /** The card's height plus the gap below it. */
  rowHeight: number;
}

export function useGridLayout(): GridLayout {
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const columnCount = useIsLargeText() ? 1 : 2;
  const cardWidth = (width - 2 * SCREEN_MARGIN + GRID_GAP) / columnCount - GRID_GAP;
  const captionHeight = CAPTION_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + SPACING.md;
  return { columnCount, cardWidth, rowHeight: Math.ceil(cardWidth + captionHeight) + GRID_GAP };
}
