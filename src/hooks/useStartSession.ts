import { startSession } from '../state/playerControls';
import type { SessionPlan } from '../types/player';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

/** Opens the Player, or the summary of an earlier session that could not be saved. */
export function useStartSession(): (plan: SessionPlan) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return async (plan) => {
    const isStarted = await dispatch(startSession(plan));
    navigation.navigate(isStarted ? 'Player' : 'SessionComplete');
  };
}
