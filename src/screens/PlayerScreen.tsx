import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScrollContent } from '../components/common/Screen';
import { PlayerCaption } from '../components/player/PlayerCaption';
import { PlayerControls } from '../components/player/PlayerControls';
import { PlayerDial } from '../components/player/PlayerDial';
import { PlayerHeader } from '../components/player/PlayerHeader';
import { UpNextPreview } from '../components/player/UpNextPreview';
import type { ColorToken } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { useServices } from '../context/ServicesContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePlayerClock } from '../hooks/usePlayerClock';
import { usePlayerCues } from '../hooks/usePlayerCues';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { endSession, pauseSession } from '../state/playerControls';
import type { PlayerState } from '../types/player';
import { getCurrentMove, isSessionOver } from '../utils/player';
import { shouldLogSession } from '../utils/session';

const KEEP_AWAKE_TAG = 'player';

const BACKGROUND_BY_STATUS: Partial<Record<PlayerState['status'], ColorToken>> = {
  ready: 'tintGreen',
  transition: 'tintAmber',
};

// Not memoized: React 19.2 does not update useEffectEvent callbacks inside memo components.
function Player({ player }: { player: PlayerState }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const { isMuted, toggleMute } = usePlayerCues(player);
  const isOver = isSessionOver(player);
  const hasSummary = shouldLogSession(player);
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true });
  usePlayerClock();

  const confirmEnd = useSingleFlight(async () => {
    void dispatch(pauseSession());
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'End this session?',
      message: "It won't count toward your streak.",
      confirmLabel: 'End session',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await dispatch(endSession());
  });
  // Always on, because turning it off would render the navigator twice before the summary appears.
  usePreventRemove(true, ({ data }) => (isOver ? navigation.dispatch(data.action) : confirmEnd()));

  useEffect(() => {
    if (!isOver) return;
    // Replacing unmounts the Player, which releases keep-awake.
    if (hasSummary) navigation.replace('SessionComplete');
    else navigation.goBack();
  }, [navigation, isOver, hasSummary]);

  function openMoveDetail(): void {
    void dispatch(pauseSession());
    navigation.navigate('MoveDetail', { moveId: getCurrentMove(player).id });
  }

  return (
    <Screen
      background={BACKGROUND_BY_STATUS[player.status]}
      footer={
        <>
          <PlayerControls player={player} />
          <UpNextPreview player={player} />
        </>
      }
    >
      <PlayerHeader
        player={player}
        isMuted={isMuted}
        onToggleMute={toggleMute}
        onEnd={confirmEnd}
      />
      <ScrollContent style={styles.content}>
        <PlayerDial player={player} />
        <PlayerCaption player={player} onOpenMove={openMoveDetail} />
      </ScrollContent>
    </Screen>
  );
}

export function PlayerScreen(): ReactNode {
  const player = useAppSelector((state) => state.player);
  return player && <Player player={player} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
