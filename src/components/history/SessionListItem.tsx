import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteSession } from '../../state/slices/history';
import type { Session } from '../../types/session';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { describeSession, SessionCard } from './SessionCard';

const DELETE_SWIPE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DayHeading({ day }: { day: string }): ReactNode {
  const formatDay = useDayFormatter();
  return (
    <AppText role="heading" preset="label" color="onSurfaceVariant" style={styles.heading}>
      {formatDay(day)}
    </AppText>
  );
}

function renderDeleteBackground(): ReactNode {
  return (
    <Card aria-hidden background="error" style={styles.deleteBackground}>
      <Icon name="trash" color="onError" />
      <AppText preset="bodyStrong" color="onError">
        Delete
      </AppText>
    </Card>
  );
}

interface SessionListItemProps {
  session: Session;
  isFirstOfDay: boolean;
}

export const SessionListItem = memo(function SessionListItem({
  session,
  isFirstOfDay,
}: SessionListItemProps): ReactNode {
  const dispatch = useAppDispatch();
  const swipeable = useRef<SwipeableMethods>(null);
  const timeLabel = useServices().clock.formatTimestamp(session.endedAt);

  const handleDelete = useSingleFlight(async () => {
    const isDeleted = await dispatch(deleteSession(session));
    if (!isDeleted) swipeable.current?.close();
  });

  return (
    <>
      {isFirstOfDay && <DayHeading day={session.localDay} />}
      <Swipeable
        ref={swipeable}
        rightThreshold={DELETE_SWIPE_DISTANCE}
        renderRightActions={renderDeleteBackground}
        onSwipeableWillOpen={handleDelete}
        containerStyle={styles.swipeable}
      >
        <View
          accessible
          accessibilityLabel={describeSession(session, timeLabel)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleDelete}
        >
          <SessionCard session={session} timeLabel={timeLabel} />
        </View>
      </Swipeable>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xl },
  swipeable: { marginTop: SPACING.sm, borderRadius: RADIUS.card },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingEnd: SPACING.xl,
  },
});
