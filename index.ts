import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { storeBillingModule } from './modules/store-billing';
import { backgroundScheduler, defineRefreshTask } from './src/adapters/backgroundScheduler';
import { createBilling } from './src/adapters/billing';
import { readBuildConfig } from './src/adapters/buildConfig';
import { clock } from './src/adapters/clock';
import { createConnectivity } from './src/adapters/connectivity';
import { deviceLocale } from './src/adapters/deviceLocale';
import { filePicker } from './src/adapters/filePicker';
import { fileStorage } from './src/adapters/fileStorage';
import { keyValueStorage } from './src/adapters/keyValueStorage';
import { location } from './src/adapters/location';
import { createNotifier } from './src/adapters/notifier';
import { createSharing } from './src/adapters/sharing';
import { system } from './src/adapters/system';
import { selectTileMap } from './src/adapters/tileMap/GoogleTileMap';
import { TimePicker } from './src/adapters/TimePicker';
import { App } from './src/App';
import { createRuntime } from './src/runtime/createRuntime';
import { createNoaaKpSource } from './src/weather/noaaKpSource';
import { createOpenMeteoSource } from './src/weather/openMeteoSource';

// App calls system.hideSplashScreen once it has something to show.
void preventAutoHideAsync();

const buildConfig = readBuildConfig();

// App and the background task share one runtime: two would overwrite each other's saves.
const runtime = createRuntime({
  forecastSource: createOpenMeteoSource({ apiKey: buildConfig.openMeteoApiKey }),
  kpSource: createNoaaKpSource(),
  billing: createBilling(storeBillingModule, {
    productId: buildConfig.subscriptionProductId,
    applicationId: buildConfig.applicationId,
  }),
  notifier: createNotifier(),
  clock,
  connectivity: createConnectivity(),
  location,
  deviceLocale,
  keyValueStorage,
  fileStorage,
  filePicker,
  sharing: createSharing(),
  backgroundScheduler,
  system,
  TileMap: selectTileMap(buildConfig.googleMapsPlatforms),
  TimePicker,
});

defineRefreshTask(() => runtime.runBackgroundRefresh());

registerRootComponent(() => createElement(App, { runtime }));
