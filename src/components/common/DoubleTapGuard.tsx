import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/layout';

/** Wraps a control that appears where the previous screen's button was, and drops a second tap. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsEnabled(false);
      };
    }, []),
  );

  return <View style={!isEnabled && styles.disabled}>{children}</View>;
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
