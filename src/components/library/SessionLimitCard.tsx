import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { MAX_FOCUS_MOVES } from '../../constants/limits';
import { useColors } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** Marks the position in the grid where a capped focus session stops. */
export function SessionLimitCard(): ReactNode {
  return (
    <View accessible style={[styles.card, { borderColor: useColors().highlight }]}>
      <IconTile icon="flag" tone="warning" />
      <AppText preset="label" isCentered>
        Session ends here
      </AppText>
      <AppText preset="caption" color="onSurfaceVariant" isCentered>
        {`It runs the first ${MAX_FOCUS_MOVES} moves. Narrow the filters to reach the rest.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
