import * as v from 'valibot';
import { RoutineStepsSchema } from './routine';
import { CountSchema, SessionSchema } from './session';
import { LocalDaySchema, TimestampSchema } from './time';

const PHASES = ['ready', 'running', 'transition'] as const;

/** A status in which time counts down. */
export type PlayerPhase = (typeof PHASES)[number];

const DurationSchema = v.pipe(v.number(), v.minValue(0));

export const PlayerStateSchema = v.object({
  ...v.pick(SessionSchema, ['source', 'routineId', 'routineName', 'startedAt']).entries,
  sessionId: v.string(),
  steps: RoutineStepsSchema,
  /** The step on screen. During `ready` and `transition` it is the announced step. */
  index: CountSchema,
  /** Time left in `phase`. */
  remainingMs: DurationSchema,
  status: v.picklist([...PHASES, 'paused', 'finished', 'ended']),
  /** Equals `status` while time counts down; otherwise the status that Resume returns to. */
  phase: v.picklist(PHASES),
  /** One outcome per step index. */
  outcomes: v.array(v.picklist(['pending', 'completed', 'skipped'])),
  activeMs: DurationSchema,
  /** Monotonic time up to which `remainingMs` and `activeMs` are counted. */
  lastTickMs: v.number(),
  lastActiveAt: TimestampSchema,
  lastActiveDay: LocalDaySchema,
});
export type PlayerState = v.InferOutput<typeof PlayerStateSchema>;

export type SessionPlan = Pick<PlayerState, 'source' | 'routineId' | 'routineName' | 'steps'>;
