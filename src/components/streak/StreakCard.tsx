import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/slices/calendar';
import { selectCompletedDays, selectStreak } from '../../state/slices/history';
import { formatCount } from '../../utils/format';
import { listWeekDays, shiftDay } from '../../utils/localDay';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

function LastSevenDays(): ReactNode {
  const colors = useColors();
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const completedDays = useAppSelector(selectCompletedDays);
  const days = listWeekDays(shiftDay(today, -6));
  const completedCount = days.filter((day) => completedDays.has(day)).length;

  return (
    <View
      accessible
      accessibilityLabel={`Stretched on ${completedCount} of the last 7 days`}
      style={styles.week}
    >
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <View
            style={[
              styles.dot,
              {
                backgroundColor: completedDays.has(day) ? colors.highlight : colors.surfaceVariant,
              },
              day === today && { borderWidth: 2, borderColor: colors.highlight },
            ]}
          >
            {completedDays.has(day) && <Icon name="checkmark-sharp" color="surface" size={15} />}
          </View>
          <AppText
            preset={day === today ? 'captionStrong' : 'caption'}
            color={day === today ? 'onSurface' : 'onSurfaceVariant'}
          >
            {clock.formatDay(day, 'weekdayInitial')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface StreakCardProps {
  /** Shows "+1". */
  isExtended?: boolean;
  note?: string;
}

export function StreakCard({ isExtended = false, note }: StreakCardProps): ReactNode {
  const { current, best } = useAppSelector(selectStreak);
  return (
    <Card style={styles.card}>
      {note ? (
        <View style={styles.summary}>
          {isExtended && (
            <Badge label="+1" preset="title" color="highlightText" background="tintAmber" />
          )}
          <AppText preset="label" style={styles.note}>
            {note}
          </AppText>
        </View>
      ) : null}
      <View style={styles.row}>
        <View
          accessible
          accessibilityLabel={`Streak: ${formatCount(current, 'day')}. Best: ${best}`}
          style={styles.summary}
        >
          <Icon name={current > 0 ? 'flame' : 'flame-outline'} color="highlight" size={32} />
          <View>
            <AppText preset="title">{formatCount(current, 'day')}</AppText>
            <AppText preset="detail" color="onSurfaceVariant">
              {best > 0 ? `Best ${best}` : 'Start today'}
            </AppText>
          </View>
        </View>
        <LastSevenDays />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  week: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  day: { alignItems: 'center', gap: SPACING.xs },
  dot: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  note: { flex: 1 },
});
