import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import { selectAppStage } from '../state/slices/access';
import type { RootStackParamList } from '../types/navigation';

const UNINTERRUPTIBLE_ROUTES = ['Player', 'Builder'];

/** Opens the desk routine when the reminder is tapped. A tap without access is dropped. */
export function useReminderNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { reminders } = useServices();
  const stage = useAppSelector(selectAppStage);

  useEffect(() => {
    // A tap made while nothing listens is reported to the next listener.
    if (!isNavigationReady || stage === 'checking') return;
    return reminders.addResponseListener(() => {
      const routes = navigation.getRootState()?.routes ?? [];
      if (stage !== 'granted' || routes.some(({ name }) => UNINTERRUPTIBLE_ROUTES.includes(name)))
        return;
      if (routes.length > 1) navigation.dispatch(StackActions.popToTop());
      navigation.navigate('RoutineDetail', { routineId: 'desk' });
    });
  }, [reminders, navigation, isNavigationReady, stage]);
}
