import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { findMove } from '../../data/catalog';
import type { DraftStep, RoutineDraft } from '../../hooks/useRoutineDraft';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { StepThumbnail, UNKNOWN_MOVE_NAME } from '../routine/StepThumbnail';
import { SecondsStepper } from './SecondsStepper';

interface DraftStepRowProps {
  draft: RoutineDraft;
  step: DraftStep;
  isDragging: boolean;
  onDragStart: () => void;
  onRemove: (key: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function DraftStepRow({
  draft,
  step,
  isDragging,
  onDragStart,
  onRemove,
  onFocusChange,
}: DraftStepRowProps): ReactNode {
  const { announceText } = useServices();
  const move = findMove(step.moveId);
  const moveName = move?.name ?? UNKNOWN_MOVE_NAME;
  const index = draft.steps.findIndex(({ key }) => key === step.key);

  function moveToIndex(toIndex: number): void {
    draft.moveStep(index, toIndex);
    announceText(`${moveName} is now move ${toIndex + 1}`);
  }

  return (
    <Card background={isDragging ? 'tintGreen' : 'surface'} style={styles.card}>
      <View style={styles.row}>
        {/* Screen reader users reorder with Move up and Move down. */}
        <Pressable aria-hidden testID="drag-handle" onPressIn={onDragStart} style={styles.handle}>
          <Icon name="reorder-three" color="onSurfaceVariant" size={26} />
        </Pressable>
        <StepThumbnail move={move} />
        <AppText preset="bodyStrong" style={styles.name}>
          {`${index + 1}. ${moveName}`}
        </AppText>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          accessibilityLabel={`Remove ${moveName}`}
          onPress={() => onRemove(step.key)}
        />
      </View>
      <View style={styles.controls}>
        <SecondsStepper
          moveName={moveName}
          seconds={step.seconds}
          onFocusChange={onFocusChange}
          onSecondsChange={(seconds) => draft.setSeconds(step.key, seconds)}
        />
        <View style={styles.row}>
          <IconButton
            icon="arrow-up"
            color="onSurfaceVariant"
            accessibilityLabel={`Move up: ${moveName}`}
            disabled={index === 0}
            onPress={() => moveToIndex(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            color="onSurfaceVariant"
            accessibilityLabel={`Move down: ${moveName}`}
            disabled={index === draft.steps.length - 1}
            onPress={() => moveToIndex(index + 1)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1, marginStart: SPACING.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginStart: SPACING.md,
    marginTop: SPACING.sm,
  },
});
