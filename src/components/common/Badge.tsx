import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import type { TextPreset } from '../../constants/typography';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;

  icon?: IconName;
  preset?: TextPreset;
  color?: ColorToken;
  background?: ColorToken;
}

export function Badge({
  label,

  icon,
  preset = 'label',
  color = 'onSurface',
  background = 'surface',
}: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText preset={preset} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
