import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { PlayerState } from '../../types/player';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SessionProgressBar } from './SessionProgressBar';

interface PlayerHeaderProps {
  player: PlayerState;
  isMuted: boolean;
  onToggleMute: () => void;
  onEnd: () => void;
}

export function PlayerHeader({
  player,
  isMuted,
  onToggleMute,
  onEnd,
}: PlayerHeaderProps): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <Button variant="text" label="End" onPress={onEnd} />
        <AppText
          role="heading"
          preset="label"
          color="onSurfaceVariant"
          isCentered
          style={styles.title}
        >
          {`Move ${player.index + 1} of ${player.steps.length}`}
        </AppText>
        <IconButton
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
          onPress={onToggleMute}
        />
      </View>
      <SessionProgressBar player={player} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  title: { flex: 1 },
});
