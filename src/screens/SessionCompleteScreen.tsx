import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { MoveThumbnail } from '../components/common/MoveThumbnail';
import { NoticeCard } from '../components/common/NoticeCard';
import { Screen, ScrollContent } from '../components/common/Screen';
import { StreakCard } from '../components/streak/StreakCard';
import { CompletionMark } from '../components/summary/CompletionMark';
import { SessionStats } from '../components/summary/SessionStats';
import { StepOutcomes } from '../components/summary/StepOutcomes';
import { RADIUS, SPACING } from '../constants/layout';
import { useServices } from '../context/ServicesContext';
import { getMove } from '../data/catalog';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectExtendsStreak, selectStreak } from '../state/slices/history';
import { closeSession, discardSession, selectSaveStatus } from '../state/slices/sessionSave';
import type { PlayerState } from '../types/player';
import { buildSession } from '../utils/session';
import { getStreakNote } from '../utils/streakNote';

function Summary({ player }: { player: PlayerState }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const artSize = useIsShortWindow() ? 88 : 176;
  const session = buildSession(player);
  const saveStatus = useAppSelector(selectSaveStatus);
  const streak = useAppSelector(selectStreak);
  const isExtended = useAppSelector((state) => selectExtendsStreak(state, session));
  const returnHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this session?',
      message: "It won't appear in your history or count toward your streak.",
      confirmLabel: 'Discard',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    void dispatch(discardSession(session.id));
    returnHome();
  }

  const footer =
    saveStatus === 'failed' ? (
      <>
        <Button label="Retry" icon="refresh" onPress={() => dispatch(closeSession())} />
        <Button variant="destructive" label="Discard session" onPress={confirmDiscard} />
      </>
    ) : (
      <Button label="Done" isLoading={saveStatus === 'pending'} onPress={returnHome} />
    );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <View style={styles.header}>
          {session.completed ? (
            <CompletionMark size={artSize} />
          ) : (
            <MoveThumbnail
              move={getMove('closed-eye-rest')}
              size={artSize}
              borderRadius={RADIUS.pill}
            />
          )}
          <AppText role="heading" preset="display" isCentered style={styles.title}>
            {session.completed ? 'Session complete' : 'Session ended'}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered>
            {session.routineName}
          </AppText>
        </View>
        <SessionStats session={session} />
        {saveStatus === 'failed' ? (
          <NoticeCard
            icon="alert-circle"
            tone="error"
            title="Not saved yet"
            description="Your phone may be low on storage. Free up some space, then retry."
          />
        ) : (
          <StreakCard
            isExtended={saveStatus === 'closed' && isExtended}
            note={
              saveStatus === 'closed'
                ? getStreakNote(player, streak.current, isExtended)
                : 'Saving…'
            }
          />
        )}
        <StepOutcomes player={player} />
      </ScrollContent>
    </Screen>
  );
}

export function SessionCompleteScreen(): ReactNode {
  const player = useAppSelector((state) => state.player);
  return player && <Summary player={player} />;
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: SPACING.sm },
});
