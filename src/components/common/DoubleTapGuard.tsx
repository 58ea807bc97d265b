import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/layout';

interface DoubleTapGuardProps {
  /** Whether a modal covers the control. */
  isCovered?: boolean;
  children: ReactNode;
}

/** Wraps a control that appears where the previous screen's button was, and drops a second tap. */
export function DoubleTapGuard({ isCovered = false, children }: DoubleTapGuardProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isCovered) return;
      const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsEnabled(false);
      };
    }, [isCovered]),
  );

  return <View style={!isEnabled && styles.disabled}>{children}</View>;
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
