import type { Entitlement } from '../types/entitlement';
import { MS_PER_DAY } from './localDay';

const MAX_CACHE_AGE_MS = 7 * MS_PER_DAY;
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/** `checking`: the cache cannot decide, so the app waits briefly for the store. */
export type Access = 'granted' | 'checking' | 'locked';

export function getCachedAccess(entitlement: Entitlement | null, timestamp: string): Access {
  if (!entitlement) return 'checking';
  if (!entitlement.active) return 'locked';
  const ageMs = Date.parse(timestamp) - Date.parse(entitlement.checkedAt);
  return ageMs <= MAX_CACHE_AGE_MS && ageMs >= -MAX_CLOCK_SKEW_MS ? 'granted' : 'checking';
}
