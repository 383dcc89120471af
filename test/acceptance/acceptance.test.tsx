import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { createSampleCheckpoints } from '../../dev/sampleFields';
import {
  dragSlider,
  findControl,
  openFieldEditor,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  startApp,
  tapMap,
  typeText,
} from '../support/renderApp';
import {
  CREEK,
  getLocalHourTime,
  NORTH,
  RAIN,
  scriptWindows,
  setWeather,
} from '../support/testServices';

const PRO = { isPro: true, minWindowH: 3 } as const;

async function changeMethod(method: string) {
  await openFieldEditor();
  await pressButtons('Method');
  await pressControl('radio', method);
  await pressButtons('Save');
  await openTab('Now');
}

const readReportTable = () =>
  screen.getAllByTestId('report-row').map((row) => row.props['aria-label']);

it('acceptance check 1: a first field saved with GPS shows a verdict and the next window', async () => {
  const services = createFakeServices();
  services.clock.fixedTime = getLocalHourTime(8);
  setWeather(services, scriptWindows([14, 17]));
  await startApp(services);

  await pressButtons('Continue');
  await pressControl('radio', 'Spray drone');
  await pressButtons('Continue', 'Use my location', 'Continue');
  await typeText('Field name', 'North');
  await pressButtons('Save and see the verdict');

  expect(await screen.findByText('Not suitable')).toBeVisible();
  expect(await findControl('button', 'North Spray drone')).toBeVisible();
  expect(await findControl('button', /^Next suitable window.* 2:00 PM → 5:00 PM/)).toBeVisible();
});

it('acceptance check 2: reopened offline, Forecast shows the cache with its fetch time', async () => {
  const { services, closeApp } = await renderApp();
  closeApp();
  services.connectivity.setOnline(false);
  services.clock.fixedTime = getLocalHourTime(10.4);

  await startApp(services);
  await openTab('Forecast');

  expect(screen.getByText('Offline · forecast from 8:24 AM, 2 h ago')).toBeVisible();
  expect(await findControl('button', '11 AM, Suitable')).toBeVisible();
});

it('acceptance check 3: t2 of 8 and t80 of 10 at 03:00 is red by inversion for a boom', async () => {
  await renderApp({ weather: (hour) => (hour === 27 ? { t2: 8, t80: 10 } : {}) });

  await openTab('Forecast');
  await openTab('Tomorrow');

  expect(await findControl('button', '3 AM, Not suitable, Inversion')).toBeVisible();
});

it('acceptance check 4: 12 km/h is amber for a mistblower and green for a boom', async () => {
  await renderApp({ weather: () => ({ wind10: 12, gust: 14 }) });

  await changeMethod('Mistblower');
  expect(screen.getByText('Caution')).toBeVisible();

  await changeMethod('Ground boom');
  expect(screen.getByText('Suitable')).toBeVisible();
});

it('acceptance check 5: the free slider stops at +72 h and the 4th day opens the paywall', async () => {
  await renderApp();

  await openTab('Map');
  await dragSlider(2);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    now: 72,
    text: 'Tue 12, 8:00 AM',
  });

  await openTab('Forecast');
  await pressButtons('Tue 12');
  expect(await findControl('button', 'Subscribe')).toBeVisible();
});

it('acceptance check 6: a 21st checkpoint shows the limit and is not added', async () => {
  const { stores } = await renderApp({ settings: PRO, checkpoints: createSampleCheckpoints(20) });

  await openTab('Map');
  await tapMap(CREEK, 'mapLongPress');

  expect(screen.getByText(/limit of 20 checkpoints/)).toBeVisible();
  expect(stores.checkpoints.getState()).toHaveLength(20);
});

it('acceptance check 7: a refresh with 4 green hours fires one window alert', async () => {
  const { services } = await renderApp({ settings: PRO, weather: scriptWindows() });

  setWeather(services, scriptWindows([14, 18]));
  await pressButtons('Updated');
  await openTab('Alerts');

  expect(services.notifier.displayed).toMatchObject([{ title: 'New 4 h window' }]);
  expect(screen.getByText('New 4 h window')).toBeVisible();
});

it('acceptance check 8: rain at two notified fields gives one cancellation naming both', async () => {
  const { services } = await renderApp({
    fields: [NORTH, CREEK],
    settings: PRO,
    weather: scriptWindows([14, 18]),
  });

  setWeather(services, () => RAIN);
  await pressButtons('Updated');
  await openTab('Alerts');

  const cancellations = services.notifier.displayed.filter(
    ({ channel }) => channel === 'window_cancelled',
  );
  expect(cancellations).toMatchObject([
    { body: expect.stringMatching(/North.*rain.*Creek.*rain/s) },
  ]);
  expect(await findControl('button', /^North.*rain/)).toBeVisible();
  expect(await findControl('button', /^Creek.*rain/)).toBeVisible();
});

it('acceptance check 9: an amber gust of 30 with a red gust of 20 cannot be saved', async () => {
  const { stores } = await renderApp();

  await openFieldEditor();
  await pressButtons('Profile', 'New custom profile');
  await typeText('Gusts, Caution from', '30');
  await typeText('Gusts, Stop above', '20');
  await pressButtons('Save profile');

  expect(screen.getByText('Cannot be below the caution limit.')).toBeVisible();
  expect(stores.profiles.getState()).toEqual([]);
});

it('acceptance check 10: sharing sends an image and logs the same table', async () => {
  const { services } = await renderApp({ settings: PRO, weather: scriptWindows([14, 18]) });

  await openTab('Forecast');
  await pressButtons('Share day report');
  const sharedTable = readReportTable();
  await pressButtons('WhatsApp', 'Back');
  await openTab('Alerts');
  await pressControl('radio', 'Decision log');
  await pressButtons('North');

  expect(services.sharing.sharedImages).toMatchObject([{ uri: 'file:///report.png' }]);
  expect(sharedTable).toHaveLength(24);
  expect(readReportTable()).toEqual(sharedTable);
});

it('acceptance check 11: mph and °F convert the values, and English uses 12-hour time', async () => {
  await renderApp({ weather: () => ({ wind10: 16.1, gust: 20, t2: 20, t80: 19 }) });

  await pressButtons('Settings');
  await pressControl('radio', 'mph');
  await pressControl('radio', '°F');
  await pressButtons('Back');
  await openTab('Forecast');

  expect(
    await findControl('button', /^1 PM, Suitable, Wind 10\smph.*Temperature 68\s°F/),
  ).toBeVisible();
});

it.each([
  ['es', '22:00 → 03:00 +1'],
  ['en', '10:00 PM → 3:00 AM +1'],
] as const)(
  'acceptance check 12: in %s a window from 22:00 to 03:00 reads "%s"',
  async (lang, expectedLabel) => {
    await renderApp({ settings: { lang }, weather: scriptWindows([22, 27]) });

    expect(screen.getByText(expectedLabel)).toBeVisible();
  },
);
