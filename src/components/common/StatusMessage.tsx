import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { AppText } from './AppText';
import { MoveThumbnail } from './MoveThumbnail';

interface StatusMessageProps {
  moveId: string;
  artSize?: number;
  title: string;
  description?: string;
  /** The action that resolves the state. */
  children?: ReactNode;
}

/** An empty, waiting or error state. */
export function StatusMessage({
  moveId,
  artSize = 168,
  title,
  description,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <MoveThumbnail move={getMove(moveId)} size={artSize} borderRadius={RADIUS.pill} />
      <View style={styles.text}>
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
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  text: { gap: SPACING.xs, maxWidth: 300 },
});
