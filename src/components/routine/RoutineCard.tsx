import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStartSession } from '../../hooks/useStartSession';
import type { Routine } from '../../types/routine';
import { buildRoutinePlan, describeSteps } from '../../utils/routine';
import { getCoverMove } from '../../utils/routineArt';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { MoveThumbnail } from '../common/MoveThumbnail';
import { Touchable } from '../common/Touchable';

export function RoutineCard({ routine }: { routine: Routine }): ReactNode {
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const plan = buildRoutinePlan(routine);
  const summary = describeSteps(routine.steps);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${routine.name}, ${summary}`}
        onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
        style={styles.summary}
      >
        <ListRow
          leading={<MoveThumbnail move={getCoverMove(routine)} size={64} />}
          title={routine.name}
          description={summary}
        />
      </Touchable>
      <IconButton
        icon="play"
        color="primary"
        background="tintGreen"
        size={44}
        accessibilityLabel={`Start ${routine.name}`}
        disabled={plan.steps.length === 0}
        onPress={() => startSession(plan)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.lg },
  summary: { flex: 1 },
});
