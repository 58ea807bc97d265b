import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function MoveInstructions({ steps }: { steps: string[] }): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <AppText role="heading" preset="subtitle">
        How to do it
      </AppText>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.tintGreen }]}>
            <AppText preset="label" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  number: { minWidth: 28, alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.pill },
  text: { flex: 1, marginTop: 3 },
});
