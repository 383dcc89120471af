import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import type { LocationResult } from '../../src/core/device';
import {
  findControl,
  pressButtons,
  pressControl,
  renderApp,
  startApp,
  tapMap,
  typeText,
} from '../support/renderApp';

async function reachLocationStep(result: LocationResult) {
  const app = await renderApp(
    { fields: [], settings: { hasCompletedOnboarding: false } },
    ({ location }) => (location.result = result),
  );
  await pressButtons('Continue', 'Continue', 'Use my location');
  return app;
}

async function finishOnboarding() {
  await pressButtons('Continue');
  await typeText('Field name', 'North');
  await pressButtons('Save and see the verdict');
}

const DENIED: LocationResult = { status: 'denied', canAskAgain: true };

it('starts in the language and units of the device', async () => {
  const services = createFakeServices();
  services.deviceLocale.preferences = {
    languageCodes: ['de', 'es'],
    usesMetricSystem: false,
    usesCelsius: false,
  };

  await startApp(services);

  expect(screen.getByText('Hola, esto es Amaina')).toBeVisible();
  expect(await findControl('radio', 'mph')).toBeChecked();
});

it('applies a chosen language at once', async () => {
  await startApp(createFakeServices());

  await pressButtons('Language');
  await pressControl('radio', 'Français');

  expect(screen.getByText('Bienvenue sur Amaina')).toBeVisible();
});

it('saves a field at a map pin when location is denied', async () => {
  const { stores } = await reachLocationStep(DENIED);

  await tapMap({ lat: -34.5, lon: -60.25 });
  await finishOnboarding();

  expect(stores.fields.getState()).toMatchObject([{ name: 'North', lat: -34.5, lon: -60.25 }]);
});

it('saves a field at typed coordinates when the GPS times out', async () => {
  const { stores } = await reachLocationStep({ status: 'unavailable' });

  await typeText('Coordinates or map link', '-34,5 -60,25');
  await finishOnboarding();

  expect(stores.fields.getState()).toMatchObject([{ lat: -34.5, lon: -60.25 }]);
});

it('does not continue without a location', async () => {
  await reachLocationStep(DENIED);

  await pressButtons('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Tap the map/);
});

it('does not keep the GPS pin when the text is changed to an invalid latitude', async () => {
  await reachLocationStep({ status: 'found', coordinates: { lat: 1, lon: 2 } });

  await typeText('Coordinates or map link', '133.5, 20.1');
  await pressButtons('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/latitude must be between/);
});
