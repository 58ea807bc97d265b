import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStartSession } from '../../hooks/useStartSession';
import type { Routine } from '../../types/routine';
import { capitalizeText } from '../../utils/format';
import { buildRoutinePlan, describeSteps, listMainBodyParts } from '../../utils/routine';
import { getCoverMove, TINT_BY_POSITION } from '../../utils/routineArt';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MoveThumbnail } from '../common/MoveThumbnail';
import { Touchable } from '../common/Touchable';

export function FeaturedRoutineCard({ routine }: { routine: Routine }): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const width = useContentWidth();
  const isLargeText = useIsLargeText();
  const coverMove = getCoverMove(routine);
  const summary = describeSteps(routine.steps);

  return (
    <Card
      background={TINT_BY_POSITION[coverMove.position]}
      style={[styles.card, { borderColor: colors.tintBorder }]}
    >
      <Touchable
        accessibilityLabel={`${routine.name}, ${summary}`}
        onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
        style={[styles.summary, !isLargeText && styles.row]}
      >
        <View style={[styles.text, !isLargeText && styles.fill]}>
          <AppText preset="captionStrong" color="primary" style={styles.eyebrow}>
            RIGHT NOW
          </AppText>
          <AppText preset="headline">{routine.name}</AppText>
          <AppText preset="label">{summary}</AppText>
          <AppText preset="detail" color="onSurfaceVariant">
            {capitalizeText(listMainBodyParts(routine.steps).join(', '))}
          </AppText>
        </View>
        <MoveThumbnail
          move={coverMove}
          size={Math.min(Math.round(width * 0.37), 168)}
          borderRadius={RADIUS.pill}
          background="artBackdrop"
        />
      </Touchable>
      <Button
        label="Start"
        accessibilityLabel={`Start ${routine.name}`}
        icon="play"
        onPress={() => startSession(buildRoutinePlan(routine))}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.featured },
  summary: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACING.xs },
  fill: { flex: 1 },
  eyebrow: { letterSpacing: 0.8 },
  button: { margin: SPACING.lg, marginTop: 0 },
});
