import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import type { PlayerState } from '../../types/player';
import { getPhaseDurationMs } from '../../utils/player';

function getStepProgress(player: PlayerState, index: number): number {
  if (index < player.index) return 1;
  if (index > player.index || player.phase !== 'running') return 0;
  return 1 - player.remainingMs / getPhaseDurationMs(player);
}

export function SessionProgressBar({ player }: { player: PlayerState }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {player.steps.map((_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.progressTrack }]}>
          <View
            style={{
              width: `${100 * getStepProgress(player, index)}%`,
              backgroundColor: colors.highlight,
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginHorizontal: SCREEN_MARGIN },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
