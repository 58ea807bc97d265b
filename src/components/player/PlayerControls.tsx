import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useAppDispatch } from '../../hooks/useStore';
import {
  pauseSession,
  restartPreviousStep,
  resumeSession,
  skipStep,
} from '../../state/playerControls';
import type { PlayerState } from '../../types/player';
import { getCurrentMove } from '../../utils/player';
import { IconButton } from '../common/IconButton';

export function PlayerControls({ player }: { player: PlayerState }): ReactNode {
  const dispatch = useAppDispatch();
  const mainSize = useIsShortWindow() ? 64 : 76;
  const sideSize = mainSize * 0.75;
  const isPaused = player.status === 'paused';
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        accessibilityLabel="Previous"
        background="surface"
        size={sideSize}
        onPress={() => void dispatch(restartPreviousStep())}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        accessibilityLabel={isPaused ? 'Resume' : 'Pause'}
        color="onPrimary"
        background="primary"
        size={mainSize}
        onPress={() => void dispatch(isPaused ? resumeSession() : pauseSession())}
      />
      <IconButton
        icon="play-skip-forward"
        accessibilityLabel={
          player.phase === 'running' ? 'Skip' : `Skip ${getCurrentMove(player).name}`
        }
        background="surface"
        size={sideSize}
        onPress={() => void dispatch(skipStep())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
});
