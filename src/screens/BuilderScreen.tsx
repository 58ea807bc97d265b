import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { DraftStepRow } from '../components/builder/DraftStepRow';
import { FieldError } from '../components/builder/FieldError';
import { FieldLabel } from '../components/builder/FieldLabel';
import { MovePicker } from '../components/builder/MovePicker';
import { NameField } from '../components/builder/NameField';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { TotalBar } from '../components/common/TotalBar';
import { DOUBLE_TAP_INTERVAL_MS, SCREEN_MARGIN, SPACING } from '../constants/layout';
import { MAX_ROUTINE_STEPS } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import { type DraftStep, useRoutineDraft } from '../hooks/useRoutineDraft';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { saveRoutine, selectRoutine } from '../state/slices/routines';
import type { RootScreenProps } from '../types/navigation';
import { validateName } from '../utils/routineInput';

/** Leaves horizontal swipes to the iOS back gesture. */
const DRAG_ACTIVATION_DISTANCE = 8;

export function BuilderScreen({ navigation, route }: RootScreenProps<'Builder'>): ReactNode {
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const list = useRef<FlatList<DraftStep>>(null);
  const storedRoutine = useAppSelector((state) =>
    selectRoutine(state, route.params?.routineId ?? null),
  );
  const draft = useRoutineDraft(storedRoutine);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [savedRoutineId, setSavedRoutineId] = useState<string | null>(null);
  const nameError = validateName(draft.name);
  const stepsError = draft.steps.length === 0 ? 'Add at least one move.' : null;
  // Shared by all rows, since a double tap lands on the row that takes the removed row's position.
  const removeStep = useSingleFlight(draft.removeStep, DOUBLE_TAP_INTERVAL_MS);

  const confirmDiscard = useSingleFlight(async (action: NavigationAction) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard changes?',
      message: "Your changes to this routine won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(action);
  });
  usePreventRemove(draft.hasChanges && !savedRoutineId, ({ data }) => confirmDiscard(data.action));

  // Navigates in an effect, after usePreventRemove has released the screen.
  useEffect(() => {
    if (savedRoutineId) navigation.popTo('RoutineDetail', { routineId: savedRoutineId });
  }, [navigation, savedRoutineId]);

  async function submitDraft(): Promise<void> {
    setHasSubmitted(true);
    const error = nameError ?? stepsError;
    if (error) {
      list.current?.scrollToOffset({ offset: 0 });
      AccessibilityInfo.announceForAccessibility(error);
    } else if (await dispatch(saveRoutine(draft.routine))) {
      setSavedRoutineId(draft.routine.id);
    }
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const addButton = <Button variant="tonal" icon="add" label="Add moves" onPress={openPicker} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        isFooterRaised
        footer={
          // The key restarts the guard when the picker closes, since its Done button lies over Save.
          <DoubleTapGuard key={String(isPickerOpen)}>
            <TotalBar label="Total" steps={draft.steps}>
              <Button isExpanded label="Save" onPress={submitDraft} />
            </TotalBar>
          </DoubleTapGuard>
        }
      >
        <ScreenHeader title={route.params ? 'Edit routine' : 'New routine'} />
        <DraggableFlatList
          ref={list}
          data={draft.steps}
          keyExtractor={(step) => step.key}
          onDragEnd={({ from, to }) => draft.moveStep(from, to)}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          keyboardShouldPersistTaps="handled"
          // Clipping detaches a focused seconds field on Android and closes the keyboard.
          removeClippedSubviews={false}
          containerStyle={styles.fill}
          contentContainerStyle={styles.content}
          renderItem={({ item, drag, isActive }) => (
            <DraftStepRow
              draft={draft}
              step={item}
              isDragging={isActive}
              onDragStart={drag}
              onRemove={removeStep}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <NameField
                name={draft.name}
                error={hasSubmitted ? nameError : null}
                onNameChange={draft.setName}
              />
              <FieldLabel label="Moves" count={draft.steps.length} maxCount={MAX_ROUTINE_STEPS} />
              {hasSubmitted && stepsError ? <FieldError message={stepsError} /> : null}
            </View>
          }
          ListEmptyComponent={
            <Card style={styles.emptyCard}>
              <StatusMessage moveId="standing-side-bend" title="Pick your first moves">
                {addButton}
              </StatusMessage>
            </Card>
          }
          ListFooterComponent={draft.steps.length > 0 ? addButton : null}
        />
      </Screen>
      <MovePicker isOpen={isPickerOpen} draft={draft} onClose={() => setIsPickerOpen(false)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  emptyCard: { flexGrow: 1, marginBottom: SPACING.sm },
});
