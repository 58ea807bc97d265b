import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PlayerState } from '../../types/player';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** Names each step of a session, checked when it was completed. */
export function StepOutcomes({ player }: { player: PlayerState }): ReactNode {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <Card style={styles.card}>
      {player.steps.map((step, index) => {
        const { name } = getMove(step.moveId);
        const isCompleted = player.outcomes[index] === 'completed';
        return (
          <View
            key={index}
            accessible
            accessibilityLabel={`${name}, ${isCompleted ? 'done' : 'not done'}`}
            style={[styles.step, { width }]}
          >
            <Icon
              name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
              color={isCompleted ? 'primary' : 'onSurfaceVariant'}
              size={18}
            />
            <AppText
              preset="captionStrong"
              color={isCompleted ? 'onSurface' : 'onSurfaceVariant'}
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, padding: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
