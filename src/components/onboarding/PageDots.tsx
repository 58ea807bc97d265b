import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  const colors = useColors();
  const activeStyle = { width: 24, backgroundColor: colors.primary };
  const inactiveStyle = { width: 8, backgroundColor: colors.switchTrack };
  return (
    <View
      accessible
      accessibilityLabel={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex ? activeStyle : inactiveStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.lg,
  },
  dot: { height: 8, borderRadius: RADIUS.pill },
});
