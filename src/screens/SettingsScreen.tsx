import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import type { IconName } from '../components/common/Icon';
import { NoticeCard } from '../components/common/NoticeCard';
import { Screen, ScrollContent } from '../components/common/Screen';
import { AppearanceGroup } from '../components/settings/AppearanceGroup';
import { GuidanceGroup } from '../components/settings/GuidanceGroup';
import { PlanGroup } from '../components/settings/PlanGroup';
import { ReminderGroup } from '../components/settings/ReminderGroup';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { ActionRow } from '../components/settings/SettingsRows';
import { useServices } from '../context/ServicesContext';
import { type DocumentId, DOCUMENTS } from '../data/documents';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppDispatch } from '../hooks/useStore';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { eraseAllData } from '../state/eraseAllData';

const DOCUMENT_ROWS: { documentId: DocumentId; icon: IconName }[] = [
  { documentId: 'safety', icon: 'heart' },
  { documentId: 'privacy', icon: 'lock-closed' },
  { documentId: 'terms', icon: 'document-text' },
];

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const scrollRef = useTabScrollRef<ScrollView>();
  const isLocked = useRoute().name === 'LockedSettings';

  async function confirmErase(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Erase all data?',
      message:
        "This removes your sessions, routines, streak and settings, and can't be undone. Your purchase stays.",
      confirmLabel: 'Erase',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await dispatch(eraseAllData());
  }

  return (
    <Screen hasTabBar={!isLocked}>
      <ScrollContent ref={scrollRef}>
        <AppText role="heading" preset="display">
          Settings
        </AppText>
        {isLocked && (
          <NoticeCard
            icon="lock-open"
            tone="warning"
            title="Unlock Uncrick"
            description="Choose a plan to start stretching."
          >
            <Button isExpanded label="See plans" onPress={() => navigation.popTo('Paywall')} />
          </NoticeCard>
        )}
        <ReminderGroup title="Reminder" />
        <GuidanceGroup />
        <AppearanceGroup />
        <PlanGroup />
        <SettingsGroup title="About">
          {DOCUMENT_ROWS.map(({ documentId, icon }) => (
            <ActionRow
              key={documentId}
              icon={icon}
              title={DOCUMENTS[documentId].title}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title="Your data">
          <ActionRow icon="trash" tone="error" title="Erase all data" onPress={confirmErase} />
        </SettingsGroup>
        <AppText preset="caption" color="onSurfaceVariant" isCentered>
          {`Uncrick version ${appConfig.expo.version}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
