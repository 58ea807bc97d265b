import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { DocumentId } from '../data/documents';
import type { BodyPart } from './move';

export type TabParamList = {
  Home: undefined;
  Library: { bodyPart: BodyPart; requestId: string } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  ReminderSetup: undefined;
  CheckingPurchase: undefined;
  Paywall: undefined;
  LockedSettings: undefined;
  Document: { documentId: DocumentId };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MyRoutines: undefined;
  RoutineDetail: { routineId: string };
  MoveDetail: { moveId: string };
  Builder: { routineId: string } | undefined;
  Player: undefined;
  SessionComplete: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
