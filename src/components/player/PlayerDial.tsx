import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useRemainingFraction } from '../../hooks/useRemainingFraction';
import type { PlayerState } from '../../types/player';
import { getCurrentMove, getSide, isSwitchingSides } from '../../utils/player';
import { AnimatedPoseArt } from '../art/AnimatedPoseArt';
import { ArtFrame } from '../common/MoveThumbnail';
import { CountdownRing } from './CountdownRing';

const MIN_SIZE = 168;
const MAX_SIZE = 380;
const ART_INSET = 17;

function getRingColor(player: PlayerState): ColorToken {
  if (player.status === 'paused') return 'onSurfaceVariant';
  return player.phase === 'transition' || isSwitchingSides(player) ? 'highlight' : 'primary';
}

/** The pose inside the countdown ring, as large as the free space allows. */
export function PlayerDial({ player }: { player: PlayerState }): ReactNode {
  const [size, setSize] = useState(MIN_SIZE);
  const remainingFraction = useRemainingFraction(player);
  const move = getCurrentMove(player);
  const isOnTint = player.status === 'ready' || player.status === 'transition';

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.max(MIN_SIZE, Math.floor(Math.min(layout.width, layout.height, MAX_SIZE))));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <CountdownRing
        size={size}
        color={getRingColor(player)}
        remainingFraction={remainingFraction}
      />
      <View style={[styles.art, player.status === 'paused' && styles.dimmed]}>
        <ArtFrame
          move={move}
          size={size - 2 * ART_INSET}
          borderRadius={RADIUS.pill}
          background={isOnTint ? 'artBackdrop' : undefined}
        >
          <AnimatedPoseArt
            key={player.index}
            artAsset={move.artAsset}
            size={size - 2 * ART_INSET}
            isPlaying={player.status === 'running'}
            isMirrored={getSide(player) === 'right'}
          />
        </ArtFrame>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  art: { position: 'absolute' },
  dimmed: { opacity: 0.45 },
});
