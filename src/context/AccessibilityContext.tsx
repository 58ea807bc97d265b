import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AccessibilitySettings {
  isReducedMotion: boolean;
  isScreenReaderEnabled: boolean;
}

export const AccessibilityContext = createContext<AccessibilitySettings>({
  isReducedMotion: false,
  isScreenReaderEnabled: false,
});

export function AccessibilityProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReducedMotion, setIsReducedMotion] = useState(false);
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
    const subscriptions = [
      AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReducedMotion),
      AccessibilityInfo.addEventListener('screenReaderChanged', setIsScreenReaderEnabled),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const settings = useMemo(
    () => ({ isReducedMotion, isScreenReaderEnabled }),
    [isReducedMotion, isScreenReaderEnabled],
  );
  return <AccessibilityContext value={settings}>{children}</AccessibilityContext>;
}

export function useAccessibilitySettings(): AccessibilitySettings {
  return useContext(AccessibilityContext);
}
