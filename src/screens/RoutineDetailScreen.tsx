import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Badge, BadgeRow } from '../components/common/Badge';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { MoveThumbnail } from '../components/common/MoveThumbnail';
import { Screen, ScrollContent } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RoutineActions } from '../components/routine/RoutineActions';
import { StepList } from '../components/routine/StepList';
import { RADIUS, SPACING } from '../constants/layout';
import { useStartSession } from '../hooks/useStartSession';
import { useAppSelector } from '../hooks/useStore';
import { selectRoutine } from '../state/slices/routines';
import type { RootScreenProps } from '../types/navigation';
import { capitalizeText } from '../utils/format';
import { buildRoutinePlan, describeSteps, listMainBodyParts } from '../utils/routine';
import { getCoverMove, TINT_BY_POSITION } from '../utils/routineArt';

export function RoutineDetailScreen({ route }: RootScreenProps<'RoutineDetail'>): ReactNode {
  const startSession = useStartSession();
  const artSize = Math.round(useWindowDimensions().height * 0.17);
  const routine = useAppSelector((state) => selectRoutine(state, route.params.routineId));
  // A deleted routine's screen stays mounted while it animates out.
  if (!routine) return null;

  const plan = buildRoutinePlan(routine);
  const coverMove = getCoverMove(routine);
  return (
    <Screen
      isFooterRaised
      footer={
        <DoubleTapGuard>
          <Button
            label="Start"
            icon="play"
            disabled={plan.steps.length === 0}
            onPress={() => startSession(plan)}
          />
        </DoubleTapGuard>
      }
    >
      <ScreenHeader />
      <ScrollContent style={styles.content}>
        <Card background={TINT_BY_POSITION[coverMove.position]} style={styles.header}>
          <MoveThumbnail
            move={coverMove}
            size={artSize}
            borderRadius={RADIUS.pill}
            background="artBackdrop"
          />
          <View style={styles.titleBlock}>
            <AppText role="heading" preset="headline" isCentered>
              {routine.name}
            </AppText>
            <AppText color="onSurfaceVariant" isCentered>
              {describeSteps(routine.steps)}
            </AppText>
          </View>
          <BadgeRow>
            {listMainBodyParts(routine.steps).map((bodyPart) => (
              <Badge key={bodyPart} preset="captionStrong" label={capitalizeText(bodyPart)} />
            ))}
          </BadgeRow>
        </Card>
        {plan.source === 'custom' && <RoutineActions routine={routine} />}
        <StepList steps={routine.steps} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  header: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.featured,
  },
  titleBlock: { alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
});
