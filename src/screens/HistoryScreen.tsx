import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { NoticeCard } from '../components/common/NoticeCard';
import { Screen, ScrollContent } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { HistoryStats } from '../components/history/HistoryStats';
import { MonthCalendar } from '../components/history/MonthCalendar';
import { SessionListItem } from '../components/history/SessionListItem';
import { SCREEN_MARGIN, SPACING } from '../constants/layout';
import { useColors } from '../context/ThemeContext';
import { getBuiltInRoutine } from '../data/catalog';
import { useStartSession } from '../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectToday } from '../state/slices/calendar';
import { loadHistory, selectSessions } from '../state/slices/history';
import { getMonth } from '../utils/localDay';
import { buildRoutinePlan } from '../utils/routine';

const TITLE = (
  <AppText role="heading" preset="display">
    History
  </AppText>
);

function EmptyHistory(): ReactNode {
  const startSession = useStartSession();
  return (
    <ScrollContent>
      {TITLE}
      <StatusMessage
        moveId="overhead-reach"
        artHeightRatio={0.28}
        title="No sessions yet — start a 4-minute break."
      >
        <Button
          label="Start Desk break"
          icon="play"
          onPress={() => startSession(buildRoutinePlan(getBuiltInRoutine('desk')))}
        />
      </StatusMessage>
    </ScrollContent>
  );
}

/** The list starts at the calendar's month and continues to the oldest session. */
function SessionList(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const listRef = useTabScrollRef<FlatList>();
  const status = useAppSelector((state) => state.history.status);
  const sessions = useAppSelector(selectSessions);
  const today = useAppSelector(selectToday);
  const [earlierMonth, setEarlierMonth] = useState<string | null>(null);
  // Leaving History returns it to the current month, so the next visit shows the newest sessions.
  useFocusEffect(useCallback(() => () => setEarlierMonth(null), []));
  const listedSessions = useMemo(
    () =>
      earlierMonth
        ? sessions.filter(({ localDay }) => getMonth(localDay) <= earlierMonth)
        : sessions,
    [sessions, earlierMonth],
  );

  return (
    <FlatList
      ref={listRef}
      testID="session-list"
      data={listedSessions}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <SessionListItem
          session={item}
          isFirstOfDay={listedSessions[index - 1]?.localDay !== item.localDay}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {TITLE}
          {status === 'failed' && (
            <NoticeCard
              icon="alert-circle"
              tone="error"
              title="Couldn't load older sessions"
              description="Nothing was erased."
            >
              <Button
                isExpanded
                variant="tonal"
                label="Retry"
                onPress={() => dispatch(loadHistory())}
              />
            </NoticeCard>
          )}
          <HistoryStats />
          <MonthCalendar
            month={earlierMonth ?? getMonth(today)}
            oldestMonth={getMonth(sessions.at(-1)?.localDay ?? today)}
            onMonthChange={(month) => setEarlierMonth(month < getMonth(today) ? month : null)}
          />
        </View>
      }
      ListFooterComponent={
        status === 'loading' ? (
          <ActivityIndicator
            accessibilityLabel="Loading older sessions"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : null
      }
    />
  );
}

export function HistoryScreen(): ReactNode {
  const isEmpty = useAppSelector(
    (state) => state.history.status === 'loaded' && selectSessions(state).length === 0,
  );
  return <Screen hasTabBar>{isEmpty ? <EmptyHistory /> : <SessionList />}</Screen>;
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  header: { gap: SPACING.md },
  spinner: { marginTop: SPACING.lg },
});
