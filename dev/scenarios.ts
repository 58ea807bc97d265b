import { MAX_ROUTINE_STEPS } from '../src/constants/limits';
import { getBuiltInRoutine } from '../src/data/catalog';
import type { PermissionStatus } from '../src/services/reminders';
import { SESSIONS_KEY_PREFIX } from '../src/services/storage/recordTypes';
import { getMonth, shiftDay } from '../src/utils/localDay';
import type { BillingMode } from './fakeBilling';
import { failMatchingCalls, type StorageInterceptor } from './interceptStorage';
import {
  buildEntitlement,
  buildSampleHistory,
  buildSampleRoutine,
  buildSampleRoutines,
  buildSampleSession,
  type UserData,
} from './sampleData';

export interface Scenario {
  /** Without it, the scenario is a fresh install. */
  buildUserData?: () => UserData;
  billingMode?: BillingMode;
  promptResult?: PermissionStatus;
  interceptCall?: StorageInterceptor;
}

function buildRegularUser(today: string): UserData {
  const dayOffsets = [1, 2, 3, 4, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 21, 22, 40];
  const endedSession = { completed: false, completedSteps: 2, activeSeconds: 84 };
  return {
    sessions: [
      ...dayOffsets.map((offset) => buildSampleSession(shiftDay(today, -offset))),
      buildSampleSession(shiftDay(today, -1), getBuiltInRoutine('evening')),
      { ...buildSampleSession(shiftDay(today, -2), getBuiltInRoutine('morning')), ...endedSession },
    ],
    routines: [
      buildSampleRoutine('After lunch', 5, 3),
      buildSampleRoutine('Wednesday wind-down after a long workday', MAX_ROUTINE_STEPS, 18),
    ],
  };
}

function buildPaywallScenario(billingMode: BillingMode): Scenario {
  return { buildUserData: () => ({ entitlement: buildEntitlement(0, 'none') }), billingMode };
}

export function buildScenarios(today: string): Record<string, Scenario> {
  const entitled: Scenario = { buildUserData: () => ({}) };
  const regular: Scenario = { buildUserData: () => buildRegularUser(today) };
  const oldestMonthKey = SESSIONS_KEY_PREFIX + getMonth(shiftDay(today, -40));
  return {
    'fresh-install': {},
    entitled,
    regular,
    'long-history': {
      buildUserData: () => ({
        sessions: buildSampleHistory(10_000, shiftDay(today, -1)),
        routines: buildSampleRoutines(200),
      }),
    },
    paywall: buildPaywallScenario('succeed'),
    'store-offline': buildPaywallScenario('offline'),
    'store-unresponsive': buildPaywallScenario('unresponsive'),
    'slow-purchase': buildPaywallScenario('slow'),
    'failed-purchase': buildPaywallScenario('fail'),
    'refused-purchase': buildPaywallScenario('refuse'),
    'pending-purchase': buildPaywallScenario('pending'),
    'stale-entitlement': {
      buildUserData: () => ({ entitlement: buildEntitlement(8) }),
      billingMode: 'unresponsive',
    },
    'denied-permission': { promptResult: 'denied' },
    'failing-writes': {
      ...regular,
      interceptCall: failMatchingCalls(({ isWrite }) => isWrite),
    },
    'failing-reads': { ...regular, interceptCall: failMatchingCalls(({ isWrite }) => !isWrite) },
    'failing-history': {
      ...regular,
      interceptCall: failMatchingCalls(({ key }) => key === oldestMonthKey),
    },
  };
}
