import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Move } from '../../types/move';
import { capitalizeText } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MoveThumbnail } from '../common/MoveThumbnail';
import { Touchable } from '../common/Touchable';
import { CARD_PADDING, useGridLayout } from './useGridLayout';

interface MoveCardProps {
  move: Move;
  accessibilityLabel: string;
  onPress: () => void;
  /** Shown over the top of the art. */
  children?: ReactNode;
}

export function MoveCard({
  move,
  accessibilityLabel,
  onPress,
  children,
}: MoveCardProps): ReactNode {
  const { cardWidth } = useGridLayout();
  return (
    <Card style={styles.fill}>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.content}>
        <MoveThumbnail move={move} size={cardWidth - 2 * CARD_PADDING} />
        <View style={styles.caption}>
          <AppText preset="label" numberOfLines={2}>
            {move.name}
          </AppText>
          <View style={styles.details}>
            <AppText preset="caption" color="onSurfaceVariant" style={styles.fill}>
              {`${move.defaultSeconds} s · ${capitalizeText(move.position)}`}
            </AppText>
            {move.sideMode === 'sequential' && (
              <Icon name="swap-horizontal" color="onSurfaceVariant" size={14} />
            )}
          </View>
        </View>
      </Touchable>
      {children ? <View style={styles.overlay}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, padding: CARD_PADDING },
  caption: { flex: 1, paddingHorizontal: 6, paddingTop: SPACING.sm },
  details: { flexDirection: 'row', alignItems: 'center' },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
});
