import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { Routine, RoutineStep } from '../types/routine';
import { normalizeName, replaceLineBreaks } from '../utils/routineInput';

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

export function useRoutineDraft(storedRoutine: Routine | undefined): RoutineDraft {
  const [original] = useState<Routine>(
    () => storedRoutine ?? { id: nanoid(), name: '', steps: [] },
  );
  const [name, setName] = useState(original.name);
  const [steps, setSteps] = useState(() => original.steps.map(createDraftStep));
  const routine = {
    id: original.id,
    name: normalizeName(name),
    steps: steps.map(({ moveId, seconds }) => ({ moveId, seconds })),
  };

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
