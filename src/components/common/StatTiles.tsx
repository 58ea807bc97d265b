import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

const MIN_TILE_WIDTH = 80;

interface Stat {
  icon: IconName;
  color: ColorToken;
  value: string;
  label: string;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {stats.map(({ icon, color, value, label }) => (
        <Card
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} color={color} />
          <AppText preset="headline">{value}</AppText>
          <AppText preset="detail" color="onSurfaceVariant">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
});
