import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import type { PlayerState } from '../../types/player';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MoveThumbnail } from '../common/MoveThumbnail';

const COLUMN_COUNT = 7;

/** A thumbnail for each step of a session, checked when it was completed. */
export function StepOutcomes({ player }: { player: PlayerState }): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.md);
  const size = Math.floor((contentWidth + SPACING.xs) / COLUMN_COUNT) - SPACING.xs;

  return (
    <Card style={styles.grid}>
      {player.steps.map((step, index) => {
        const move = getMove(step.moveId);
        const isCompleted = player.outcomes[index] === 'completed';
        return (
          <View
            key={index}
            accessible
            accessibilityLabel={`${move.name}, ${isCompleted ? 'done' : 'not done'}`}
            style={[styles.step, !isCompleted && styles.faded]}
          >
            <MoveThumbnail move={move} size={size} />
            <Icon
              name={isCompleted ? 'checkmark-circle' : 'remove-circle-outline'}
              color={isCompleted ? 'primary' : 'onSurfaceVariant'}
              size={18}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  step: { alignItems: 'center', gap: SPACING.xs },
  faded: { opacity: 0.45 },
});
