import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { MAX_ROUTINE_STEPS } from '../../constants/limits';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useServices } from '../../context/ServicesContext';
import type { RoutineDraft } from '../../hooks/useRoutineDraft';
import type { Move } from '../../types/move';
import { EMPTY_FILTER, filterMoves } from '../../utils/focusSession';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { MoveCard } from '../library/MoveCard';
import { MoveGrid } from '../library/MoveGrid';
import { FieldError } from './FieldError';

const STEP_LIMIT_MESSAGE = `A routine holds up to ${MAX_ROUTINE_STEPS} moves. Remove one to add another.`;

interface PickerContentProps {
  draft: RoutineDraft;
  onClose: () => void;
}

function PickerContent({ draft, onClose }: PickerContentProps): ReactNode {
  const { announceText } = useServices();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [hasRefusedMove, setHasRefusedMove] = useState(false);
  const isFull = draft.steps.length >= MAX_ROUTINE_STEPS;

  function addMove(move: Move): void {
    setHasRefusedMove(isFull);
    if (!isFull) draft.addStep({ moveId: move.id, seconds: move.defaultSeconds });
    announceText(isFull ? STEP_LIMIT_MESSAGE : `${move.name} added`);
  }

  function renderMove(move: Move): ReactElement {
    const addedSteps = draft.steps.filter((step) => step.moveId === move.id);
    const lastAddedStep = addedSteps.at(-1);
    return (
      <MoveCard move={move} accessibilityLabel={`Add ${move.name}`} onPress={() => addMove(move)}>
        {lastAddedStep && (
          <>
            <Badge
              icon="checkmark"
              label={String(addedSteps.length)}
              color="onPrimary"
              background="primary"
            />
            <IconButton
              icon="remove"
              background="surface"
              size={32}
              accessibilityLabel={`Remove one ${move.name}`}
              onPress={() => draft.removeStep(lastAddedStep.key)}
            />
          </>
        )}
      </MoveCard>
    );
  }

  return (
    <Screen
      isFooterRaised
      footer={
        <>
          {isFull && hasRefusedMove && <FieldError message={STEP_LIMIT_MESSAGE} />}
          <Button label={`Done · ${formatCount(draft.steps.length, 'move')}`} onPress={onClose} />
        </>
      }
    >
      <MoveGrid
        header={
          <AppText role="heading" preset="display">
            Add moves
          </AppText>
        }
        filter={filter}
        onFilterChange={setFilter}
        items={filterMoves(filter)}
        renderItem={renderMove}
      />
    </Screen>
  );
}

/** Each tap adds to the draft at once, so closing the picker in any way loses nothing. */
export function MovePicker({
  isOpen,
  ...props
}: PickerContentProps & { isOpen: boolean }): ReactNode {
  const { isReducedMotion } = useAccessibilitySettings();
  return (
    <Modal
      visible={isOpen}
      animationType={isReducedMotion ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <PickerContent {...props} />
    </Modal>
  );
}
