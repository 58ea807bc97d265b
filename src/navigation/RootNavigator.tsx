import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../constants/layout';
import { useAccessibilitySettings } from '../context/AccessibilityContext';
import { useColors } from '../context/ThemeContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useAppSelector } from '../hooks/useStore';
import { BuilderScreen } from '../screens/BuilderScreen';
import { CheckingPurchaseScreen } from '../screens/CheckingPurchaseScreen';
import { DocumentScreen } from '../screens/DocumentScreen';
import { MoveDetailScreen } from '../screens/MoveDetailScreen';
import { MyRoutinesScreen } from '../screens/MyRoutinesScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { ReminderSetupScreen } from '../screens/ReminderSetupScreen';
import { RoutineDetailScreen } from '../screens/RoutineDetailScreen';
import { SessionCompleteScreen } from '../screens/SessionCompleteScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { selectAppStage } from '../state/slices/access';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createStackNavigator<RootStackParamList>();

/** Declares only the screens of the current stage, so no locked screen can be reached. */
export function RootNavigator(): ReactNode {
  const stage = useAppSelector(selectAppStage);
  const { background } = useColors();
  const { isReducedMotion } = useAccessibilitySettings();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useAppLifecycle();
  useReminderNavigation(navigation, isNavigationReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator
        // VoiceOver's escape gesture goes back.
        screenLayout={({ children }) => (
          <View
            style={styles.fill}
            onAccessibilityEscape={() => navigation.canGoBack() && navigation.goBack()}
          >
            {children}
          </View>
        )}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.fill,
          animation: isReducedMotion ? 'none' : undefined,
          // By default the back gesture is off whenever the animation is.
          gestureEnabled: Platform.OS === 'ios',
        }}
      >
        {stage === 'onboarding' && (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="ReminderSetup" component={ReminderSetupScreen} />
          </>
        )}
        {stage === 'checking' && (
          <Stack.Screen name="CheckingPurchase" component={CheckingPurchaseScreen} />
        )}
        {stage === 'locked' && (
          <>
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="LockedSettings" component={SettingsScreen} />
          </>
        )}
        {stage === 'granted' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="MyRoutines" component={MyRoutinesScreen} />
            <Stack.Screen name="RoutineDetail" component={RoutineDetailScreen} />
            <Stack.Screen name="MoveDetail" component={MoveDetailScreen} />
            <Stack.Screen
              name="Builder"
              component={BuilderScreen}
              // Keeps the back gesture off the drag handles.
              options={{ gestureResponseDistance: SCREEN_MARGIN }}
            />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="SessionComplete" component={SessionCompleteScreen} />
          </>
        )}
        <Stack.Screen navigationKey={stage} name="Document" component={DocumentScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
