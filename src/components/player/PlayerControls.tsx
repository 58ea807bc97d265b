import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const isPaused = player.status === 'paused';
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        accessibilityLabel="Previous"
        background="surface"
        size={56}
        onPress={() => void dispatch(restartPreviousStep())}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        accessibilityLabel={isPaused ? 'Resume' : 'Pause'}
        color="onPrimary"
        background="primary"
        size={76}
        onPress={() => void dispatch(isPaused ? resumeSession() : pauseSession())}
      />
      <IconButton
        icon="play-skip-forward"
        accessibilityLabel={
          player.phase === 'running' ? 'Skip' : `Skip ${getCurrentMove(player).name}`
        }
        background="surface"
        size={56}
        onPress={() => void dispatch(skipStep())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32 },
});
