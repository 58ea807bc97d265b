import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/slices/calendar';
import { selectCompletedDays } from '../../state/slices/history';
import { getDayOfMonth, getMonth, listMonthWeeks, shiftMonth } from '../../utils/localDay';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

function CalendarDay({ day, isToday }: { day: string; isToday: boolean }): ReactNode {
  const colors = useColors();
  const date = useServices().clock.formatDay(day, 'weekdayAndDate');
  const isCompleted = useAppSelector((state) => selectCompletedDays(state).has(day));
  return (
    <View
      accessible
      accessibilityLabel={isCompleted ? `${date}, completed` : date}
      style={[styles.dayRing, isToday && { borderColor: colors.primary }]}
    >
      <View style={[styles.day, isCompleted && { backgroundColor: colors.primary }]}>
        <AppText
          preset={isCompleted || isToday ? 'label' : 'detail'}
          color={isCompleted ? 'onPrimary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.6}
        >
          {getDayOfMonth(day)}
        </AppText>
      </View>
    </View>
  );
}

interface MonthCalendarProps {
  month: string;
  oldestMonth: string;
  onMonthChange: (month: string) => void;
}

export function MonthCalendar({
  month,
  oldestMonth,
  onMonthChange,
}: MonthCalendarProps): ReactNode {
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const weeks = listMonthWeeks(month, clock.getFirstWeekday());

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          isRepeatable
          disabled={month <= oldestMonth}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <AppText role="heading" preset="subtitle" isCentered style={styles.cell}>
          {clock.formatDay(`${month}-01`, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          isRepeatable
          disabled={month >= getMonth(today)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            preset="captionStrong"
            color="onSurfaceVariant"
            isCentered
            style={styles.cell}
          >
            {clock.formatDay(day, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {getMonth(day) === month && <CalendarDay day={day} isToday={day === today} />}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: SPACING.xs },
  cell: { flex: 1, alignItems: 'center' },
  dayRing: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  day: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
