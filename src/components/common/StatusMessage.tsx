import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { MoveThumbnail } from './MoveThumbnail';

const MAX_TEXT_WIDTH = 224;

interface StatusMessageProps {
  moveId: string;
  /** The art's share of the window height. */
  artHeightRatio?: number;
  title: string;
  description?: string;
  /** The action that resolves the state. */
  children?: ReactNode;
}

/** An empty, waiting or error state. */
export function StatusMessage({
  moveId,
  artHeightRatio = 0.2,
  title,
  description,
  children,
}: StatusMessageProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const spacing = useIsShortWindow() ? SPACING.md : SPACING.lg;
  const artSize = Math.round(height * artHeightRatio);
  return (
    <View style={[styles.container, { gap: spacing, paddingVertical: spacing }]}>
      <MoveThumbnail move={getMove(moveId)} size={artSize} borderRadius={RADIUS.pill} />
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" preset="title" isCentered>
          {title}
        </AppText>
        {description ? (
          <AppText color="onSurfaceVariant" isCentered>
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  text: { gap: SPACING.xs, width: '100%' },
});
