import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useAppDispatch } from '../../hooks/useStore';
import { skipReady } from '../../state/playerControls';
import type { PlayerState } from '../../types/player';
import { getCurrentMove } from '../../utils/player';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MoveThumbnail } from '../common/MoveThumbnail';

/** Previews the following move. While the user gets down to the floor, it offers "Start now". */
export function UpNextPreview({ player }: { player: PlayerState }): ReactNode {
  const dispatch = useAppDispatch();
  const nextStep = player.steps[player.index + 1];
  const nextMove = nextStep && getMove(nextStep.moveId);

  if (player.status === 'ready' && getCurrentMove(player).floor) {
    return (
      <Button
        variant="text"
        icon="play"
        label="Start now"
        style={styles.row}
        onPress={() => dispatch(skipReady())}
      />
    );
  }
  const prefix = player.phase === 'running' ? 'Next: ' : 'Then: ';
  return (
    <View style={styles.row}>
      {nextMove && <MoveThumbnail move={nextMove} size={36} />}
      <AppText color="onSurfaceVariant" style={styles.text}>
        {nextMove ? prefix : 'Last move'}
        {nextMove && <AppText preset="bodyStrong">{nextMove.name}</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
  },
  text: { flexShrink: 1 },
});
