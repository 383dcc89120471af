import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/services';
import type { PointForecast } from '../../src/domain/forecast';
import { MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  findControl,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { CREEK, getLocalHourTime, NORTH, scriptWindows } from '../support/testServices';

function changeForecasts(
  { forecastSource }: FakeServices,
  getChanges: (forecast: PointForecast) => Partial<PointForecast>,
) {
  const { fetchForecasts } = forecastSource;
  forecastSource.fetchForecasts = async (...args) =>
    (await fetchForecasts(...args)).map((forecast) => ({ ...forecast, ...getChanges(forecast) }));
}

describe('midnight', () => {
  it.each([
    [24, 'until midnight'],
    [48, 'until Sun 11:59 PM'],
  ])('captions a window that ends at local hour %i "%s"', async (endHour, expectedCaption) => {
    await renderApp({ weather: scriptWindows([7, endHour]) });

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });

  it('says that an open window began yesterday', async () => {
    const { services } = await renderApp(
      { weather: scriptWindows([22, 27]) },
      ({ clock }) => (clock.fixedTime = getLocalHourTime(23.9)),
    );

    services.clock.fixedTime = getLocalHourTime(24.2);
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Open now · today’s best · since yesterday')).toBeVisible();
  });

  it('names the weekday of a report window that began the day before', async () => {
    await renderApp({ weather: scriptWindows([22, 27]) });
    await openTab('Forecast');

    await pressControl('tab', 'Tomorrow');
    await pressButtons('Share day report');

    expect(screen.getByText('Sat 10:00 PM → 3:00 AM +1')).toBeVisible();
  });
});

it('gives the night of a 23-hour day five hours of the axis', async () => {
  await renderApp({}, (services) => {
    services.clock.fixedTime = Date.parse('2027-03-14T15:00:00Z');
    changeForecasts(services, () => ({
      zone: { name: 'America/New_York', fallbackOffsetMinutes: -240 },
    }));
  });

  await openTab('Forecast');

  const [night] = screen.getAllByTestId('axis-segment', { includeHiddenElements: true });
  expect(night).toHaveStyle({ width: `${(5 / 23) * 100}%` });
});

describe('fields in different zones', () => {
  it('have the zone of the axis and of each window named in the planner', async () => {
    await renderApp({
      fields: [{ ...NORTH, lon: -75.9 }, CREEK],
      weather: scriptWindows([12, 15]),
    });
    await openTab('Fields');

    await pressControl('radio', 'Planner');

    expect(await findControl('button', 'Creek 12–3 PM · UTC−3')).toBeVisible();
    expect(screen.getByText('UTC−5')).toBeVisible();
  });

  it('are each colored on the map by their own current hour', async () => {
    // Creek's hours start on the half hour, so its window ends at 08:30.
    await renderApp({ fields: [NORTH, CREEK], weather: scriptWindows([5, 8]) }, (services) => {
      services.clock.fixedTime = getLocalHourTime(8.75);
      changeForecasts(services, ({ lat, startTime }) =>
        lat === CREEK.lat ? { startTime: startTime + 30 * MINUTE_MS } : {},
      );
    });

    await openTab('Map');

    expect(await screen.findByLabelText('Creek, Not suitable')).toBeOnTheScreen();
  });
});
