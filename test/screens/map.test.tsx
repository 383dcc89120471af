import { act, screen, within } from '@testing-library/react-native';

import { createSampleCheckpoints } from '../../dev/sampleFields';
import {
  advanceTime,
  dragSlider,
  findControl,
  openTab,
  pressButtons,
  renderApp,
  tapMap,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { NORTH, RAIN, scriptWindows, type TestSetup } from '../support/testServices';

const DRY_POINT = { lat: -35, lon: -61 };
const WET_POINT = { lat: -36, lon: -61 };
const PRO = { isPro: true };

async function renderMap(setup?: TestSetup) {
  const app = await renderApp({
    weather: (_hour, { point }) => (point.lat === WET_POINT.lat ? RAIN : {}),
    ...setup,
  });
  await openTab('Map');
  return app;
}

const getPopover = () => within(screen.getByTestId('map-popover'));

describe('the slider', () => {
  it('recolors a field for its hour', async () => {
    await renderMap({ weather: scriptWindows([7, 11]) });

    await dragSlider(0.5);

    expect(screen.getByLabelText('North, Not suitable')).toBeOnTheScreen();
  });

  it('stops at +168 h for Pro', async () => {
    await renderMap({ settings: PRO });

    await dragSlider(2);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 168 });
  });

  it('shows a free user what Pro adds at its end', async () => {
    await renderMap();

    await dragSlider(2);

    expect(screen.getByText('Pro shows 7 days and 20 checkpoints')).toBeVisible();
  });

  it('advances 1 h every 0.7 s while playing', async () => {
    await renderMap();

    await pressButtons('Play');
    await advanceTime(5 * 700);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 5 });
  });

  it('stops playing at its end', async () => {
    await renderMap();
    await dragSlider(71.5 / 73);

    await pressButtons('Play');
    await advanceTime(5000);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 72 });
    expect(screen.getByLabelText('Play')).toBeVisible();
  });

  it.each([
    ['a scrub', () => dragSlider(0.5)],
    ['leaving the tab', () => openTab('Now').then(() => openTab('Map'))],
  ])('stops playing on %s', async (_cause, interruptPlayback) => {
    await renderMap();
    await pressButtons('Play');

    await interruptPlayback();

    expect(screen.getByLabelText('Play')).toBeVisible();
  });
});

describe('a tapped point', () => {
  it('shows the verdict, wind and gusts at the hour of the slider', async () => {
    await renderMap({ weather: scriptWindows([7, 11]) });

    await tapMap(DRY_POINT);
    await dragSlider(0.5);

    expect(getPopover().getByText('Not suitable')).toBeVisible();
    expect(getPopover().getByText('Wind 27 km/h from W · gusts 27 km/h')).toBeVisible();
  });

  it('names the method and the hour of its verdict', async () => {
    await renderMap();

    await tapMap(DRY_POINT);
    await dragSlider(0.5);

    expect(getPopover().getByText('Ground boom · Sun 8:00 PM')).toBeVisible();
  });

  it('says that there is no data offline', async () => {
    const { services } = await renderMap();
    act(() => services.connectivity.setOnline(false));

    await tapMap(DRY_POINT);

    expect(getPopover().getByText('No data offline')).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    const { services } = await renderMap();
    services.forecastSource.isFailing = true;
    await tapMap(DRY_POINT);

    services.forecastSource.isFailing = false;
    await pressButtons('Retry');

    expect(getPopover().getByText('Suitable')).toBeVisible();
  });

  it('does not show a late answer for an earlier tap', async () => {
    const { services } = await renderMap();
    await tapMap(WET_POINT);
    const lateForecasts = await services.forecastSource.fetchForecasts([DRY_POINT], 5);
    let resolveRequest = () => {};
    services.forecastSource.fetchForecasts = () =>
      new Promise((resolve) => (resolveRequest = () => resolve(lateForecasts)));

    await tapMap(DRY_POINT);
    await tapMap(WET_POINT);
    resolveRequest();
    await waitUntilSettled();

    expect(getPopover().getByText('Not suitable')).toBeVisible();
  });

  it('can be saved as a field', async () => {
    const { stores } = await renderMap();

    await tapMap(DRY_POINT);
    await pressButtons('Save as field');
    await typeText('Field name', 'South');
    await pressButtons('Save');

    expect(stores.fields.getState()[1]).toMatchObject(DRY_POINT);
  });
});

describe('checkpoints', () => {
  it('adds one on a long press for Pro', async () => {
    await renderMap({ settings: PRO });

    await tapMap(WET_POINT, 'mapLongPress');

    expect(await screen.findByLabelText('Checkpoint 1, Not suitable')).toBeOnTheScreen();
  });

  it('opens the paywall on a long press for a free user', async () => {
    await renderMap();

    await tapMap(WET_POINT, 'mapLongPress');

    expect(await findControl('button', 'Subscribe')).toBeVisible();
  });

  it('fetches none until the Map tab is opened', async () => {
    const { services } = await renderApp({
      settings: PRO,
      checkpoints: createSampleCheckpoints(3),
    });

    expect(services.forecastSource.requests.flatMap(({ points }) => points)).toHaveLength(1);
  });
});

it('gives an unpainted field no verdict', async () => {
  await renderMap({ fields: [{ ...NORTH, painted: false }] });

  expect(within(screen.getByTestId('tile-map')).getByLabelText('North')).toBeOnTheScreen();
});

it('draws the plain map when the build has no tile map', async () => {
  await renderApp({}, (services) => (services.TileMap = null));

  await openTab('Map');

  expect(screen.getByTestId('plain-map')).toBeVisible();
});

it('draws the plain map when the tile map never becomes ready', async () => {
  const UnreadyMap = () => null;
  await renderApp({}, (services) => (services.TileMap = UnreadyMap));

  await openTab('Map');
  await advanceTime(6000);

  expect(screen.getByTestId('plain-map')).toBeVisible();
});
