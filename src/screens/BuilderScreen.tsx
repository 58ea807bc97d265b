import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftStepList } from '../components/builder/DraftStepList';
import { FieldError } from '../components/builder/FieldError';
import { FieldLabel } from '../components/builder/FieldLabel';
import { MovePicker } from '../components/builder/MovePicker';
import { NameField } from '../components/builder/NameField';
import { Button } from '../components/common/Button';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TotalBar } from '../components/common/TotalBar';
import { SPACING } from '../constants/layout';
import { MAX_ROUTINE_STEPS } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import { type DraftStep, useRoutineDraft } from '../hooks/useRoutineDraft';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useAppDispatch } from '../hooks/useStore';
import { saveRoutine } from '../state/slices/routines';
import type { RootScreenProps } from '../types/navigation';
import { validateName } from '../utils/routineInput';

export function BuilderScreen({ navigation, route }: RootScreenProps<'Builder'>): ReactNode {
  const dispatch = useAppDispatch();
  const { dialogs, announceText } = useServices();
  const list = useRef<FlatList<DraftStep>>(null);
  const insets = useSafeAreaInsets();
  const draft = useRoutineDraft(route.params?.routineId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [savedRoutineId, setSavedRoutineId] = useState<string | null>(null);
  const nameError = validateName(draft.name);
  const stepsError = draft.steps.length === 0 ? 'Add at least one move.' : null;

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
      announceText(error);
    } else if (await dispatch(saveRoutine(draft.routine))) {
      setSavedRoutineId(draft.routine.id);
    }
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        isFooterRaised
        footer={
          <DoubleTapGuard isCovered={isPickerOpen}>
            <TotalBar label="Total" steps={draft.steps}>
              <Button
                isExpanded
                variant={stepsError ? 'tonal' : 'filled'}
                label="Save"
                onPress={submitDraft}
              />
            </TotalBar>
          </DoubleTapGuard>
        }
      >
        <ScreenHeader title={route.params ? 'Edit routine' : 'New routine'} />
        <DraftStepList
          listRef={list}
          draft={draft}
          onAddMoves={openPicker}
          header={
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
        />
      </Screen>
      <MovePicker isOpen={isPickerOpen} draft={draft} onClose={() => setIsPickerOpen(false)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
