import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/layout';
import { useSingleFlight } from '../../hooks/useSingleFlight';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  /** For controls that are meant to be tapped in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a name, shows the press, and acts once. */
export function Touchable({
  onPress,
  isRepeatable = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const handlePress = useSingleFlight(() => onPress(), isRepeatable ? 0 : DOUBLE_TAP_INTERVAL_MS);
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
