import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME } from '../../constants/colors';
import { useServices } from '../../context/ServicesContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useServices();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background);
  }, [scheme]);

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
