import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, THUMBNAIL_SIZE } from '../../constants/layout';
import { useAppSelector } from '../../hooks/useStore';
import { selectRoutine } from '../../state/slices/routines';
import type { Session } from '../../types/session';
import { formatDuration } from '../../utils/format';
import { getCoverMove } from '../../utils/routineArt';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { MoveThumbnail } from '../common/MoveThumbnail';

/** Builds the accessible name of a session. */
export function describeSession(session: Session, timeLabel: string): string {
  const progress = `${session.completedSteps} of ${session.plannedSteps} moves`;
  const parts = [session.routineName, timeLabel, formatDuration(session.activeSeconds), progress];
  return (session.completed ? parts : [...parts, 'not counted']).join(', ');
}

export function SessionCard({
  session,
  timeLabel,
}: {
  session: Session;
  timeLabel: string;
}): ReactNode {
  const routine = useAppSelector((state) => selectRoutine(state, session.routineId));
  const summary = `${timeLabel} · ${formatDuration(session.activeSeconds)}`;
  return (
    <Card>
      <ListRow
        leading={
          <View style={!session.completed && styles.faded}>
            <MoveThumbnail move={getCoverMove(routine)} size={THUMBNAIL_SIZE} />
          </View>
        }
        title={session.routineName}
        titleColor={session.completed ? 'onSurface' : 'onSurfaceVariant'}
        description={session.completed ? summary : `${summary}\nNot counted`}
        trailing={
          <AppText
            preset="bodyStrong"
            color={session.completed ? 'primary' : 'onSurfaceVariant'}
            style={styles.progress}
          >
            {`${session.completedSteps}/${session.plannedSteps}`}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.45 },
  progress: { marginEnd: SPACING.xs },
});
