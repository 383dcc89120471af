import { screen } from '@testing-library/react-native';

import {
  findControl,
  listControlNames,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { NORTH, RAIN, scriptWindows, type TestSetup } from '../support/testServices';

async function renderForecast(setup?: TestSetup) {
  await renderApp(setup);
  await openTab('Forecast');
}

const listRowNames = () => listControlNames('button').filter((name) => /, Kp /.test(name));
const listDayNames = () => listControlNames('tab').filter((name) => name.includes('h suitable'));

it('opens today at the current hour', async () => {
  await renderForecast();

  expect(listRowNames()[0]).toMatch(/^Now,/);
});

it('shows the earlier hours of today on request', async () => {
  await renderForecast();

  await pressButtons('Earlier today');

  expect(listRowNames()[0]).toMatch(/^12 AM,/);
});

it.each([
  [3, false],
  [14, true],
])('lists %i days when isPro is %s', async (expectedDayCount, isPro) => {
  await renderForecast({ settings: { isPro } });

  expect(listDayNames()).toHaveLength(expectedDayCount);
});

it('names the weekday of a best window that began the day before', async () => {
  await renderForecast({ weather: scriptWindows([22, 31]) });

  expect(listDayNames()[1]).toMatch(/^Tomorrow .* Sat 10 PM–7 AM \+1$/);
});

it('keeps the selected day when the paywall of a locked day is closed', async () => {
  await renderForecast();
  await pressControl('tab', 'Tomorrow');

  await pressButtons('Tue 12', 'Close');

  expect(await findControl('tab', 'Tomorrow')).toBeSelected();
});

it('flags heat stress for a backpack', async () => {
  await renderForecast({
    fields: [{ ...NORTH, methodId: 'backpack' }],
    weather: () => ({ t2: 33, t80: 32 }),
  });

  expect(listRowNames()[0]).toMatch(/Heat stress.*Feels like 40 °C/);
});

it('shows the 120 m wind, the sun and the cloud for mapping', async () => {
  await renderForecast({ fields: [{ ...NORTH, methodId: 'drone_mapping' }] });

  expect(listRowNames()[0]).toMatch(/Wind 120 m 12 km\/h.*Sun \d+°, Cloud 5%/);
});

it('says which models remain when one is missing', async () => {
  await renderForecast({ weather: (_hour, { modelId }) => (modelId === 'GFS' ? null : {}) });

  expect(screen.getByText('Only 2 models from 8 AM: ECMWF, ICON')).toBeVisible();
});

it('shows a field condition in the row that it affects', async () => {
  await renderForecast({
    fields: [{ ...NORTH, conditions: { rainfastHours: 3 } }],
    weather: (hour) => (hour === 12 ? RAIN : {}),
  });

  expect(
    await findControl('button', '9 AM, Not suitable, Rain before it dries: 2 mm in 3 h'),
  ).toBeVisible();
});

describe('the explanation sheet', () => {
  beforeEach(async () => {
    await renderForecast({
      weather: (_hour, { modelId }) => ({
        wind10: modelId === 'ICON' ? 15 : 27,
        gust: modelId === 'ICON' ? 20 : 30,
      }),
    });
    await pressButtons('9 AM');
  });

  it('gives the limit and the consequence of every breach', () => {
    expect(
      screen.getByText('Not suitable above 22 km/h. Wind carries spray off the field.'),
    ).toBeVisible();
    expect(screen.getByText(/^Caution from 28 km\/h\. Gusts/)).toBeVisible();
  });

  it('lists only the checks that passed', () => {
    expect(screen.getByText('Within limits: rain, inversion, Delta T, frost')).toBeVisible();
  });

  it('says where the wind comes from', () => {
    expect(screen.getByText('Wind 23 km/h from W · gusts 30 km/h')).toBeVisible();
  });

  it('shows the verdict and wind of each model', () => {
    expect(screen.getByLabelText('GFS, Not suitable, 27 km/h')).toBeVisible();
    expect(screen.getByLabelText('ICON, Suitable, 15 km/h')).toBeVisible();
  });
});
