import { screen } from '@testing-library/react-native';

import { createSampleCheckpoints } from '../../dev/sampleFields';
import {
  advanceTime,
  findControl,
  openTab,
  pressButtons,
  renderApp,
  startApp,
} from '../support/renderApp';
import { getLocalHourTime } from '../support/testServices';

it('dates a stale verdict in the field selector', async () => {
  const { services } = await renderApp();
  services.forecastSource.isFailing = true;
  services.clock.fixedTime = getLocalHourTime(14);
  await advanceTime(60_000);

  await pressButtons('North');

  expect(await findControl('radio', /^North.*forecast from 8:24 AM/)).toBeVisible();
});

describe('a stale checkpoint beside a fresh field', () => {
  async function renderMapWithFailedCheckpoint() {
    const { services, closeApp } = await renderApp({
      settings: { isPro: true },
      checkpoints: createSampleCheckpoints(3),
    });
    await openTab('Map');
    closeApp();
    services.clock.fixedTime = getLocalHourTime(14.4);
    await startApp(services);
    services.forecastSource.isFailing = true;
    await openTab('Map');
    return services;
  }

  it('shows the stale banner on the map', async () => {
    await renderMapWithFailedCheckpoint();

    expect(await screen.findByText('Out of date · forecast from 8:24 AM, 6 h ago')).toBeVisible();
  });

  it('is fetched by the Retry of that banner', async () => {
    const services = await renderMapWithFailedCheckpoint();

    services.forecastSource.isFailing = false;
    await pressButtons('Retry');

    expect(screen.queryByText(/forecast from/)).toBeNull();
  });
});
