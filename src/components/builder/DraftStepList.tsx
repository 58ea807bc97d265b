import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type DragEndParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import {
  DOUBLE_TAP_INTERVAL_MS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
} from '../../constants/layout';
import type { DraftStep, RoutineDraft } from '../../hooks/useRoutineDraft';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { StatusMessage } from '../common/StatusMessage';
import { DraftStepRow } from './DraftStepRow';

type ListProps = DraggableFlatListProps<DraftStep>;
type DragValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

const DRAG_OPTIONS = {
  // The drag gesture excludes scrolling, so it covers only the handles and activates first there.
  dragHitSlop: { left: 0, width: SCREEN_MARGIN + MIN_TOUCH_SIZE },
  activationDistance: 2,
  // The order changes when the drop's spring ends, which must be before the user can press Save.
  animationConfig: { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 0.0001 },
} satisfies Partial<ListProps>;

interface DraftStepListProps {
  listRef: RefObject<FlatList<DraftStep> | null>;
  draft: RoutineDraft;
  header: ReactElement;
  onAddMoves: () => void;
}

export function DraftStepList({
  listRef,
  draft,
  header,
  onAddMoves,
}: DraftStepListProps): ReactNode {
  const dragValues = useRef<DragValues>(null);
  const focusedStepKey = useRef<string>(null);
  // Shared by all rows, since a double tap lands on the row that takes the removed row's position.
  const removeStep = useSingleFlight(draft.removeStep, DOUBLE_TAP_INTERVAL_MS);

  function handleDragEnd({ from, to }: DragEndParams<DraftStep>): void {
    // The library resets its drag state only when the order changes.
    if (from === to) dragValues.current?.activeIndexAnim.set(-1);
    else draft.moveStep(from, to);
  }

  /** Runs when the keyboard shrinks the list. */
  function revealFocusedStep(): void {
    const index = draft.steps.findIndex(({ key }) => key === focusedStepKey.current);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  const isEmpty = draft.steps.length === 0;
  const addButton = (
    <Button
      variant={isEmpty ? 'filled' : 'tonal'}
      icon="add"
      label="Add moves"
      onPress={onAddMoves}
    />
  );
  return (
    <DraggableFlatList
      {...DRAG_OPTIONS}
      ref={listRef}
      data={draft.steps}
      keyExtractor={(step) => step.key}
      onAnimValInit={(values) => {
        dragValues.current = values;
      }}
      onDragBegin={() => dragValues.current?.touchTranslate.set(0)}
      onDragEnd={handleDragEnd}
      onContainerLayout={revealFocusedStep}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, drag, isActive }) => (
        <DraftStepRow
          draft={draft}
          step={item}
          isDragging={isActive}
          onDragStart={drag}
          onRemove={removeStep}
          onFocusChange={(isFocused) => {
            focusedStepKey.current = isFocused ? item.key : null;
          }}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card style={styles.emptyCard}>
          <StatusMessage moveId="standing-side-bend" title="Pick your first moves">
            {addButton}
          </StatusMessage>
        </Card>
      }
      ListFooterComponent={isEmpty ? null : addButton}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  emptyCard: { flexGrow: 1, marginBottom: SPACING.sm },
});
