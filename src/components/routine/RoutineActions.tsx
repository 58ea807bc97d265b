import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteRoutine, saveRoutine } from '../../state/slices/routines';
import { toastRequested } from '../../state/slices/toast';
import type { Routine } from '../../types/routine';
import { buildCopyName } from '../../utils/routineInput';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** Edit, Duplicate and Delete for a custom routine. */
export function RoutineActions({ routine }: { routine: Routine }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();

  async function duplicateRoutine(): Promise<void> {
    const copy = { id: nanoid(), name: buildCopyName(routine.name), steps: routine.steps };
    if (!(await dispatch(saveRoutine(copy)))) return;
    navigation.setParams({ routineId: copy.id });
    dispatch(toastRequested({ tone: 'success', text: 'Routine duplicated' }));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this routine?',
      message: `Past sessions of “${routine.name}” stay in your history.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed && (await dispatch(deleteRoutine(routine.id)))) navigation.goBack();
  }

  return (
    <Card style={styles.row}>
      <Button
        variant="text"
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('Builder', { routineId: routine.id })}
      />
      <Button variant="text" icon="copy-outline" label="Duplicate" onPress={duplicateRoutine} />
      <Button variant="destructive" icon="trash-outline" label="Delete" onPress={confirmDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
