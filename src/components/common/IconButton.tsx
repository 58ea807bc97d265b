import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorToken;
  background?: ColorToken;
  size?: number;
}

export function IconButton({
  icon,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      hitSlop={Math.max(0, MIN_TOUCH_SIZE - size) / 2}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: background && colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={Math.max(20, Math.round(size * 0.46))} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
