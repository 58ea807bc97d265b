import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';

export type IconTone = 'primary' | 'warning' | 'error' | 'neutral';

const TONE_COLORS: Record<IconTone, { icon: ColorToken; background: ColorToken }> = {
  primary: { icon: 'primary', background: 'tintGreen' },
  warning: { icon: 'highlight', background: 'tintAmber' },
  error: { icon: 'error', background: 'tintRed' },
  neutral: { icon: 'onSurfaceVariant', background: 'surfaceVariant' },
};

interface IconTileProps {
  icon: IconName;
  tone?: IconTone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[TONE_COLORS[tone].background];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={TONE_COLORS[tone].icon} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
