import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { endSession, resumeSession } from '../../state/playerControls';
import { selectSaveStatus } from '../../state/slices/sessionSave';
import { shouldLogSession } from '../../utils/session';
import { Button } from '../common/Button';
import { NoticeCard } from '../common/NoticeCard';

/** Offers a session that was interrupted, or that could not be saved. */
export function OpenSessionCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isUnsaved = useAppSelector(selectSaveStatus) === 'failed';
  const player = useAppSelector((state) =>
    state.player?.status === 'paused' ? state.player : null,
  );
  const openSummary = (): void => navigation.navigate('SessionComplete');

  function handleResume(): void {
    void dispatch(resumeSession());
    navigation.navigate('Player');
  }

  function handleEnd(): void {
    void dispatch(endSession());
    if (player && shouldLogSession(player)) openSummary();
  }

  if (isUnsaved) {
    return (
      <NoticeCard
        icon="alert-circle"
        tone="error"
        title="A session isn't saved yet"
        description="Save it to add it to your history."
      >
        <Button isExpanded label="Review session" onPress={openSummary} />
      </NoticeCard>
    );
  }
  if (!player) return null;
  return (
    <NoticeCard
      icon="pause"
      tone="warning"
      title="Pick up where you left off"
      description={`Move ${player.index + 1} of ${player.steps.length} · ${player.routineName}`}
    >
      <Button isExpanded variant="tonal" label="End" onPress={handleEnd} />
      <Button isExpanded label="Resume" onPress={handleResume} />
    </NoticeCard>
  );
}
