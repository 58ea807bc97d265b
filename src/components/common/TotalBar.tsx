import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { RoutineStep } from '../../types/routine';
import { formatDuration } from '../../utils/format';
import { listPlayableSteps, sumSeconds } from '../../utils/routine';
import { AppText } from './AppText';

interface TotalBarProps {
  label: string;
  steps: RoutineStep[];
  /** The button that acts on `steps`. */
  children: ReactNode;
}

export function TotalBar({ label, steps, children }: TotalBarProps): ReactNode {
  const duration = formatDuration(sumSeconds(listPlayableSteps(steps)));
  return (
    <View style={styles.bar}>
      <View accessible accessibilityLabel={`${label}: ${duration}`} style={styles.total}>
        <AppText preset="detail" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText preset="title">{duration}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  total: { minWidth: '42%' },
});
