import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorScreen } from '../components/common/ErrorScreen';
import { ThemeProvider } from '../components/common/ThemeProvider';
import { ToastHost } from '../components/common/ToastHost';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { pauseSession } from '../state/playerControls';
import { loadLaunchData } from '../state/slices/launch';
import { RootNavigator } from './RootNavigator';

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the theme and the access are known, so that neither flashes. */
export function LaunchGate(): ReactNode {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector((state) => state.launch);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = launchStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(loadLaunchData());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      {launchStatus === 'failed' ? (
        <ErrorScreen title="Couldn't open your data" onRetry={() => dispatch(loadLaunchData())} />
      ) : (
        <ErrorBoundary
          onError={() => void dispatch(pauseSession())}
          fallbackRender={({ resetErrorBoundary }) => (
            <ErrorScreen title="Something went wrong" onRetry={resetErrorBoundary} />
          )}
        >
          <RootNavigator />
        </ErrorBoundary>
      )}
      <ToastHost />
    </ThemeProvider>
  );
}
