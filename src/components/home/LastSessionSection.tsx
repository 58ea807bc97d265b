import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions } from '../../state/slices/history';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { describeSession, SessionCard } from '../history/SessionCard';

export function LastSessionSection(): ReactNode {
  const navigation = useAppNavigation();
  const formatDay = useDayFormatter();
  const session = useAppSelector((state) => selectSessions(state)[0]);
  if (!session) return null;

  const dayLabel = formatDay(session.localDay);
  return (
    <>
      <SectionHeading title="Last session" />
      <Touchable
        accessibilityLabel={`Last session: ${describeSession(session, dayLabel)}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
      >
        <SessionCard session={session} timeLabel={dayLabel} />
      </Touchable>
    </>
  );
}
