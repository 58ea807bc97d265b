import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../constants/layout';

/** The width of a screen's content, including its margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
