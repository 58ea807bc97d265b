import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { RoutineStep } from '../../types/routine';
import { formatDuration } from '../../utils/format';
import { listPlayableSteps, sumSeconds } from '../../utils/routine';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function SaveBar({
  steps,
  onSave,
}: {
  steps: RoutineStep[];
  onSave: () => Promise<void>;
}): ReactNode {
  const total = formatDuration(sumSeconds(listPlayableSteps(steps)));
  return (
    <View style={styles.bar}>
      <View accessible accessibilityLabel={`Total: ${total}`} style={styles.half}>
        <AppText preset="caption" color="onSurfaceVariant">
          Total
        </AppText>
        <AppText preset="title">{total}</AppText>
      </View>
      <Button label="Save" onPress={onSave} style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  half: { flex: 1 },
});
