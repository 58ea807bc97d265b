import * as v from 'valibot';
import { MAX_ROUTINE_STEPS, MAX_STEP_SECONDS, MIN_STEP_SECONDS } from '../constants/limits';
import { TimestampSchema } from './time';

const RoutineStepSchema = v.object({
  moveId: v.string(),
  seconds: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_STEP_SECONDS),
    v.maxValue(MAX_STEP_SECONDS),
  ),
});
export type RoutineStep = v.InferOutput<typeof RoutineStepSchema>;

export const RoutineStepsSchema = v.pipe(
  v.array(RoutineStepSchema),
  v.minLength(1),
  v.maxLength(MAX_ROUTINE_STEPS),
);

export const CustomRoutineSchema = v.object({
  id: v.string(),
  name: v.string(),
  steps: RoutineStepsSchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type CustomRoutine = v.InferOutput<typeof CustomRoutineSchema>;

/** The fields that built-in and custom routines share. */
export type Routine = Pick<CustomRoutine, 'id' | 'name' | 'steps'>;

export type BuiltInRoutineId = 'desk' | 'morning' | 'evening';

export interface BuiltInRoutine extends Routine {
  id: BuiltInRoutineId;
}
