import type { ReactNode } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { Screen, ScrollContent } from '../components/common/Screen';
import { OnboardingCard } from '../components/onboarding/OnboardingCard';
import { ReminderGroup } from '../components/settings/ReminderGroup';
import { useAppDispatch } from '../hooks/useStore';
import { changeSettings } from '../state/slices/settings';

export function ReminderSetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen
      footer={
        <DoubleTapGuard>
          <Button
            label="Continue"
            onPress={() => dispatch(changeSettings({ onboardingDone: true }))}
          />
        </DoubleTapGuard>
      }
    >
      <ScrollContent isCentered>
        <OnboardingCard
          moveId="chest-opener"
          badge={{ icon: 'notifications', color: 'highlight', text: 'Time to stretch' }}
          heading="Want a nudge?"
          sentence="One reminder a day, when it suits you."
          artHeightRatio={0.24}
          isPlaying
        />
        <ReminderGroup />
        <AppText preset="detail" color="onSurfaceVariant" isCentered>
          Stretch gently, and stop if anything hurts.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
