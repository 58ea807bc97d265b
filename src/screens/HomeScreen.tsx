import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Screen, ScrollContent } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { BodyPartGrid } from '../components/home/BodyPartGrid';
import { FeaturedRoutineCard } from '../components/home/FeaturedRoutineCard';
import { LastSessionSection } from '../components/home/LastSessionSection';
import { MyRoutinesSection } from '../components/home/MyRoutinesSection';
import { OpenSessionCard } from '../components/home/OpenSessionCard';
import { RoutineCard } from '../components/routine/RoutineCard';
import { StreakCard } from '../components/streak/StreakCard';
import { useServices } from '../context/ServicesContext';
import { BUILT_IN_ROUTINES, getBuiltInRoutine } from '../data/catalog';
import { useAppSelector } from '../hooks/useStore';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectToday } from '../state/slices/calendar';
import { getFeaturedRoutineId } from '../utils/routine';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactNode {
  const { clock } = useServices();
  const scrollRef = useTabScrollRef<ScrollView>();
  const today = useAppSelector(selectToday);
  const hour = useAppSelector((state) => state.calendar.hour);
  const featuredRoutine = getBuiltInRoutine(getFeaturedRoutineId(hour));

  return (
    <Screen hasTabBar>
      <ScrollContent ref={scrollRef}>
        <View>
          <AppText preset="detail" color="onSurfaceVariant">
            {clock.formatDay(today, 'weekdayAndDate')}
          </AppText>
          <AppText role="heading" preset="display">
            {getGreeting(hour)}
          </AppText>
        </View>
        <OpenSessionCard />
        <StreakCard />
        <FeaturedRoutineCard routine={featuredRoutine} />
        {BUILT_IN_ROUTINES.filter((routine) => routine !== featuredRoutine).map((routine) => (
          <RoutineCard key={routine.id} routine={routine} />
        ))}
        <SectionHeading title="Focus by body part" />
        <BodyPartGrid />
        <MyRoutinesSection />
        <LastSessionSection />
      </ScrollContent>
    </Screen>
  );
}
