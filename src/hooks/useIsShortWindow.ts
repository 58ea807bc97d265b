import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Whether a screen must tighten its layout to keep its main content in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
