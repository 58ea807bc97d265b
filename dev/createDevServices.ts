import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createDeviceServices } from '../deviceServices';
import type { AppServices } from '../src/services/appServices';
import { deviceClock } from '../src/services/clock';
import { createNotificationReminders } from '../src/services/notificationReminders';
import type { Reminders } from '../src/services/reminders';
import { PURCHASABLE_PLANS } from '../src/types/entitlement';
import { BROWSER_STAND_INS } from './browserStandIns';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeReminders } from './fakeReminders';
import { interceptStorage } from './interceptStorage';
import { buildStorageEntries } from './sampleData';
import { buildScenarios, type Scenario } from './scenarios';

const SCENARIO_KEY = 'dev/scenario';
const OWNED_PLAN_KEY = 'dev/ownedPlan';
const IS_BROWSER = Platform.OS === 'web';
const TODAY = deviceClock.getInstant().localDay;
const SCENARIOS = buildScenarios(TODAY);

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Replaces the stored data unless `name` is already loaded, so that a reload acts as a restart. */
async function loadScenario(name: string): Promise<Scenario> {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`Unknown scenario "${name}". Use one of: ${SCENARIO_NAMES.join(', ')}`);
  if ((await AsyncStorage.getItem(SCENARIO_KEY)) === name) return scenario;

  const userData = scenario.buildUserData?.();
  const entries = userData ? buildStorageEntries(userData, TODAY) : [];
  if (userData) entries.push([OWNED_PLAN_KEY, userData.entitlement?.plan ?? 'yearly']);
  await AsyncStorage.multiRemove([SCENARIO_KEY, ...(await AsyncStorage.getAllKeys())]);
  await AsyncStorage.multiSet([...entries, [SCENARIO_KEY, name]]);
  return scenario;
}

async function createBilling({ billingMode = 'succeed' }: Scenario): Promise<FakeBilling> {
  const billing = createFakeBilling((plan) => void AsyncStorage.setItem(OWNED_PLAN_KEY, plan));
  const storedPlan = await AsyncStorage.getItem(OWNED_PLAN_KEY);
  billing.ownedPlan = PURCHASABLE_PLANS.find((plan) => plan === storedPlan) ?? null;
  billing.mode = billingMode;
  return billing;
}

function createReminders({ promptResult }: Scenario): Reminders {
  if (!IS_BROWSER && !promptResult) return createNotificationReminders();
  const reminders = createFakeReminders();
  reminders.promptResult = promptResult ?? 'granted';
  // The fake has no memory of an earlier prompt, and a reload must not look like a revocation.
  if (!promptResult) reminders.permissionStatus = 'granted';
  return reminders;
}

export async function createDevServices(scenarioName: string | null): Promise<AppServices> {
  const scenario = scenarioName ? await loadScenario(scenarioName) : {};
  const { interceptCall } = scenario;
  return {
    ...createDeviceServices(),
    billing: await createBilling(scenario),
    reminders: createReminders(scenario),
    storage: interceptCall ? interceptStorage(AsyncStorage, interceptCall) : AsyncStorage,
    ...(IS_BROWSER && BROWSER_STAND_INS),
  };
}
