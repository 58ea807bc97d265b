import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../types/settings';

/** Makes system dialogs, pickers and the keyboard follow the user's theme choice. */
export function setNativeAppearance(appearance: Appearance): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
