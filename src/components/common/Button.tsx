import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorToken; background?: ColorToken }> = {
  filled: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'tintGreen' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
};

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  /** Fills the free width of a row. */
  isExpanded?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  isLoading = false,
  isExpanded = false,
  disabled,
  onPress,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.solid, { backgroundColor: colors[background] }],
        isExpanded && styles.expanded,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} size={18} />}
      <AppText preset="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    padding: SPACING.sm,
  },
  solid: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.button },
  expanded: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
