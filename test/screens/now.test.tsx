import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  findControl,
  pressButtons,
  pressControl,
  renderApp,
  startApp,
} from '../support/renderApp';
import {
  CREEK,
  getLocalHourTime,
  NORTH,
  RAIN,
  scriptWindows,
  STRONG_WIND,
} from '../support/testServices';

it('shows an open window and the one after it', async () => {
  await renderApp({ weather: scriptWindows([7, 11], [15, 17]) });

  expect(screen.getByText('until 11:00 AM')).toBeVisible();
  expect(await findControl('button', 'Open now · today’s best 7:00 AM → 11:00 AM')).toBeVisible();
  expect(await findControl('button', /^Next suitable window.* 3:00 PM → 5:00 PM/)).toBeVisible();
});

it.each([
  [11, '2 h left'],
  [9, '36 min left'],
])('at 08:24, gives a window that ends at %i:00 "%s"', async (endHour, expectedText) => {
  await renderApp({ weather: scriptWindows([5, endHour]) });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('names each breach of the current hour with its value', async () => {
  await renderApp({ weather: () => ({ wind10: 19, gust: 36 }) });

  expect(screen.getByText('Gusts too strong: 36 km/h')).toBeVisible();
  expect(screen.getByText('Wind too strong: 19 km/h')).toBeVisible();
});

it('says when rain follows a window', async () => {
  await renderApp({
    weather: (hour, query) => (hour === 14 ? RAIN : scriptWindows([7, 11])(hour, query)),
  });

  expect(screen.getByText('Rain follows at 2:00 PM')).toBeVisible();
});

it('says that 2 of 3 models agree when winds of 6, 12 and 24 km/h average to green', async () => {
  const winds = { ECMWF: 6, GFS: 12, ICON: 24 };
  await renderApp({ weather: (_hour, { modelId }) => ({ wind10: winds[modelId] }) });

  expect(screen.getByText('Suitable')).toBeVisible();
  expect(screen.getByText('2 of 3 models agree')).toBeVisible();
});

it('names the most frequent reason when there is no window', async () => {
  await renderApp({ weather: (hour) => (hour < 12 ? RAIN : STRONG_WIND) });

  expect(
    await findControl('button', 'No suitable window in 3 days Most often: wind'),
  ).toBeVisible();
});

it('says that a green hour is outside the working hours', async () => {
  await renderApp({
    fields: [{ ...NORTH, conditions: { workingHours: { from: '22:00', to: '06:00' } } }],
  });

  expect(screen.getByText('outside working hours')).toBeVisible();
});

it('is grey when every model is missing', async () => {
  await renderApp({ weather: () => null });

  expect(screen.getByText('Unavailable')).toBeVisible();
});

it('follows the clock into the next hour', async () => {
  const { services } = await renderApp({ weather: scriptWindows([7, 9]) });

  services.clock.fixedTime = getLocalHourTime(9);
  await advanceTime(60_000);

  expect(screen.getByText('Not suitable')).toBeVisible();
});

it('is grey after a week offline', async () => {
  const { services, closeApp } = await renderApp();
  closeApp();
  services.connectivity.setOnline(false);
  services.clock.fixedTime = getLocalHourTime(7 * 24 + 9);

  await startApp(services);

  expect(screen.getByText('Unavailable')).toBeVisible();
  expect(screen.getByText(/7 days ago/)).toBeVisible();
});

it('shows the cached verdict while the request is pending', async () => {
  const { services, closeApp } = await renderApp();
  closeApp();
  services.clock.fixedTime = getLocalHourTime(10);
  services.forecastSource.fetchForecasts = () => new Promise(() => {});

  await startApp(services);

  expect(screen.getByText('Suitable')).toBeVisible();
});

it('keeps the verdict under a retry banner when a refresh fails', async () => {
  const { services } = await renderApp();

  services.forecastSource.isFailing = true;
  await pressButtons('Updated');

  expect(screen.getByText(/^Could not update/)).toBeVisible();
  expect(screen.getByText('Suitable')).toBeVisible();
});

it('loads the forecast on Retry after a failed first load', async () => {
  const { services } = await renderApp(
    {},
    ({ forecastSource }) => (forecastSource.isFailing = true),
  );

  services.forecastSource.isFailing = false;
  await pressButtons('Retry');

  expect(screen.getByText('Suitable')).toBeVisible();
});

it('names the zone of a field whose clock differs from the device', async () => {
  await renderApp({ fields: [{ ...NORTH, lon: 30 }] });

  expect(screen.getByText('Field time (UTC+2)')).toBeVisible();
});

it('switches to the field chosen in the selector', async () => {
  await renderApp({
    fields: [NORTH, CREEK],
    weather: (_hour, { point }) => (point.lat === CREEK.lat ? RAIN : {}),
  });

  await pressButtons('North');
  await pressControl('radio', 'Creek');

  expect(screen.getByText('Rain: 2 mm')).toBeVisible();
});

it('turns on sun mode with one tap', async () => {
  await renderApp();

  await pressControl('switch', 'Sun mode');

  expect(screen.getByText('North')).toHaveStyle({ color: '#000000' });
});

it('opens Forecast on the day of a tapped window', async () => {
  await renderApp({ weather: scriptWindows([31, 35]) });

  await pressButtons('Next suitable window');

  expect(await findControl('tab', 'Tomorrow')).toBeSelected();
});
