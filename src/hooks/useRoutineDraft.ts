import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { keepDraftIfInterrupted, selectInterruptedDraft } from '../state/slices/interruptedDrafts';
import { selectRoutine } from '../state/slices/routines';
import type { Routine, RoutineStep } from '../types/routine';
import { normalizeName, replaceLineBreaks } from '../utils/routineInput';
import { useAppDispatch, useAppSelector } from './useStore';

/** `key` tells apart two steps with the same move. */
export interface DraftStep extends RoutineStep {
  key: string;
}

export interface RoutineDraft {
  /** The name as typed. */
  name: string;
  steps: DraftStep[];
  /** The draft as it would be saved. */
  routine: Routine;
  hasChanges: boolean;
  setName: (name: string) => void;
  addStep: (step: RoutineStep) => void;
  removeStep: (key: string) => void;
  moveStep: (fromIndex: number, toIndex: number) => void;
  setSeconds: (key: string, seconds: number) => void;
}

function createDraftStep(step: RoutineStep): DraftStep {
  return { ...step, key: nanoid() };
}

function serializeContent({ name, steps }: Routine): string {
  return JSON.stringify([name, steps.map((step) => [step.moveId, step.seconds])]);
}

/** `routineId` is undefined for a new routine. */
export function useRoutineDraft(routineId: string | undefined): RoutineDraft {
  const dispatch = useAppDispatch();
  const storedRoutine = useAppSelector((state) => selectRoutine(state, routineId ?? null));
  const interruptedDraft = useAppSelector((state) => selectInterruptedDraft(state, routineId));
  const [original] = useState<Routine>(
    () => storedRoutine ?? { id: nanoid(), name: '', steps: [] },
  );
  const initialDraft = interruptedDraft ?? original;
  const [name, setName] = useState(initialDraft.name);
  const [steps, setSteps] = useState(() => initialDraft.steps.map(createDraftStep));
  const routine = {
    id: original.id,
    name: normalizeName(name),
    steps: steps.map(({ moveId, seconds }) => ({ moveId, seconds })),
  };

  const handleUnmount = useEffectEvent(() => dispatch(keepDraftIfInterrupted(routine, routineId)));
  useEffect(() => () => handleUnmount(), []);

  return {
    name,
    steps,
    routine,
    hasChanges: serializeContent(routine) !== serializeContent(original),
    setName: (text) => setName(replaceLineBreaks(text)),
    addStep: (step) => setSteps((current) => [...current, createDraftStep(step)]),
    removeStep: (key) => setSteps((current) => current.filter((step) => step.key !== key)),
    moveStep: (fromIndex, toIndex) =>
      setSteps((current) => {
        const reordered = [...current];
        const movedSteps = reordered.splice(fromIndex, 1);
        reordered.splice(toIndex, 0, ...movedSteps);
        return reordered;
      }),
    setSeconds: (key, seconds) =>
      setSteps((current) =>
        current.map((step) => (step.key === key ? { ...step, seconds } : step)),
      ),
  };
}
