import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createFakeServices } from './fakes/services';
import { connectToHost } from './hostServices';
import { SCENARIOS } from './scenarios';
import { seedData } from './seedData';
import { createRuntime, type Runtime } from '../src/runtime/createRuntime';
import { updateSettings } from '../src/store/settingsActions';

const urlParameters = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');

/** A scenario lives in memory. With none, data is kept across reloads, as on a real install. */
async function createDevRuntime(scenarioName: string | null): Promise<Runtime> {
  const scenario = scenarioName === null ? {} : SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `scenario is "${scenarioName}", expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }

  const services = createFakeServices(scenarioName === null ? AsyncStorage : undefined);
  connectToHost(services);
  const time = urlParameters.get('time');
  if (time) services.clock.fixedTime = Date.parse(time);
  if (urlParameters.has('sun'))
    await updateSettings(createRuntime(services).stores, { sunMode: true });
  if (scenario.seed) await seedData(services, scenario.seed);
  await scenario.configureServices?.(services);
  return createRuntime(services);
}

function DevRoot() {
  const [scenarioName, setScenarioName] = useState(urlParameters.get('scenario'));
  const [app, setApp] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    void registerDevMenuItems(
      [null, ...Object.keys(SCENARIOS)].map((name) => ({
        name: `Scenario: ${name ?? 'none'}`,
        callback: () => setScenarioName(name),
      })),
    );
  }, []);

  useEffect(() => {
    void createDevRuntime(scenarioName).then((runtime) =>
      setApp(<App key={scenarioName} runtime={runtime} />),
    );
  }, [scenarioName]);

  return app;
}

registerRootComponent(DevRoot);
