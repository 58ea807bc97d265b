import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Screen, ScrollContent } from '../components/common/Screen';
import { OnboardingCard, type OnboardingContent } from '../components/onboarding/OnboardingCard';
import { PageDots } from '../components/onboarding/PageDots';
import { useAccessibilitySettings } from '../context/AccessibilityContext';
import { useContentWidth } from '../hooks/useContentWidth';
import type { RootScreenProps } from '../types/navigation';

const PAGES: OnboardingContent[] = [
  {
    moveId: 'half-neck-roll',
    badge: { icon: 'timer', color: 'primary', text: '4-minute breaks' },
    heading: 'Uncrick your day',
    sentence: 'Copy the picture while the timer takes you from one move to the next.',
  },
  {
    moveId: 'standing-side-bend',
    badge: { icon: 'flame', color: 'highlight', text: 'Day after day' },
    heading: 'Build a streak',
    sentence: 'Finish one routine a day and watch your streak grow.',
  },
  {
    moveId: 'cat-cow',
    badge: { icon: 'lock-closed', color: 'primary', text: 'Only on your phone' },
    heading: 'Yours alone',
    sentence: 'There is no account and no tracking, so your history never leaves this phone.',
  },
];

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactNode {
  const width = useContentWidth();
  const { isReducedMotion } = useAccessibilitySettings();
  const isFocused = useIsFocused();
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  function showNextPage(): void {
    if (pageIndex >= PAGES.length - 1) navigation.navigate('ReminderSetup');
    else pager.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isReducedMotion });
  }

  return (
    <Screen
      footer={
        <>
          <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
          <Button label="Next" onPress={showNextPage} />
        </>
      }
    >
      <ScrollView
        ref={pager}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {PAGES.map((page, index) => (
          <View key={page.heading} aria-hidden={index !== pageIndex} style={{ width, flexGrow: 1 }}>
            <ScrollContent isCentered>
              <OnboardingCard
                {...page}
                artHeightRatio={0.4}
                isPlaying={isFocused && index === pageIndex}
              />
            </ScrollContent>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
