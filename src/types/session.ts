import * as v from 'valibot';
import { LocalDaySchema, TimestampSchema } from './time';

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const SessionSchema = v.object({
  id: v.string(),
  source: v.picklist(['builtin', 'custom', 'focus']),
  routineId: v.nullable(v.string()),
  routineName: v.string(),
  startedAt: TimestampSchema,
  endedAt: TimestampSchema,
  localDay: LocalDaySchema,
  plannedSteps: CountSchema,
  completedSteps: CountSchema,
  skippedSteps: CountSchema,
  activeSeconds: CountSchema,
  completed: v.boolean(),
});
export type Session = v.InferOutput<typeof SessionSchema>;

/** Keys are YYYY-MM. Each list is sorted newest first. */
export type SessionsByMonth = Record<string, Session[]>;

export const StreakSchema = v.object({
  current: CountSchema,
  best: CountSchema,
  lastCountedDay: v.nullable(LocalDaySchema),
});
export type Streak = v.InferOutput<typeof StreakSchema>;
