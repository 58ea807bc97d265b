import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { DevSettings, Linking, LogBox, Platform } from 'react-native';
import { App } from '../App';
import type { AppServices } from '../src/services/appServices';
import { BrowserStyles } from './browserStandIns';
import { createDevServices, SCENARIO_NAMES } from './createDevServices';

// Known library warnings that would cover the tab bar at every launch on a phone.
LogBox.ignoreLogs([
  /^(InteractionManager|SafeAreaView) has been deprecated/,
  /expo-notifications.*Expo Go/,
]);

function DevApp(): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    async function launchScenario(scenarioName: string | null): Promise<void> {
      setServices(null);
      setServices(await createDevServices(scenarioName));
    }

    void Linking.getInitialURL().then((url) =>
      launchScenario(url && new URL(url).searchParams.get('scenario')),
    );
    if (Platform.OS === 'web') return;
    for (const name of SCENARIO_NAMES) {
      DevSettings.addMenuItem(`Scenario: ${name}`, () => launchScenario(name));
    }
  }, []);

  return (
    <>
      {Platform.OS === 'web' && <BrowserStyles />}
      {services && <App services={services} />}
    </>
  );
}

registerRootComponent(DevApp);
