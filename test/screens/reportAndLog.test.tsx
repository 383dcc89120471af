import { act, screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  findControl,
  listControlNames,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import {
  CREEK,
  NORTH,
  RAIN,
  scriptWindows,
  setWeather,
  type TestSetup,
} from '../support/testServices';

const PRO: TestSetup = {
  fields: [NORTH, CREEK],
  settings: { isPro: true },
  weather: scriptWindows([7, 11]),
};

async function openReport(setup = PRO) {
  const app = await renderApp(setup);
  await openTab('Forecast');
  await pressButtons('Share day report');
  return app;
}

async function logReport() {
  const app = await openReport();
  await pressButtons('WhatsApp', 'Back');
  return app;
}

async function openLog() {
  await openTab('Alerts');
  await pressControl('radio', 'Decision log');
}

describe('sharing', () => {
  it('sends the map link as text', async () => {
    const { services } = await openReport();

    await pressButtons('WhatsApp');

    expect(services.sharing.sharedImages).toMatchObject([
      {
        target: 'whatsapp',
        text: expect.stringContaining('https://maps.google.com/?q=-33.80120,-60.70360'),
      },
    ]);
  });

  it('uses the system sheet for "Other apps"', async () => {
    const { services } = await openReport();

    await pressButtons('Other apps');

    expect(services.sharing.sharedImages).toMatchObject([{ target: 'system' }]);
  });

  it('puts the note on the card', async () => {
    await openReport();

    await typeText('Note', 'Start west');

    expect(screen.getByText('Note: Start west')).toBeVisible();
  });

  it('keeps the card light in the dark theme', async () => {
    await openReport({ settings: { theme: 'dark' } });

    expect(screen.getByText('3 PM')).toHaveStyle({ color: '#14261F' });
  });

  it('shares and logs once on a double tap', async () => {
    const { services, stores } = await openReport();

    await doubleTapButton('WhatsApp');

    expect(services.sharing.sharedImages).toHaveLength(1);
    expect(stores.log.getState()).toHaveLength(1);
  });

  it('shows a failure and logs nothing', async () => {
    const { services, stores } = await openReport();
    services.sharing.shareImage = () => Promise.reject(new Error('no activity'));

    await pressButtons('WhatsApp');

    expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
    expect(stores.log.getState()).toEqual([]);
  });

  it('logs nothing for a free user', async () => {
    const { stores } = await openReport({});

    await pressButtons('WhatsApp');

    expect(stores.log.getState()).toEqual([]);
  });
});

describe('the log', () => {
  it('shares the original table again, with no second entry', async () => {
    const { services, stores, runtime } = await logReport();
    setWeather(services, () => RAIN);
    await act(() => runtime.refreshForecasts({ isForced: true }));

    await openLog();
    await pressButtons('North', 'WhatsApp');

    expect(screen.getByLabelText(/^9 AM, Suitable/)).toBeVisible();
    expect(stores.log.getState()).toHaveLength(1);
  });

  it('filters by field', async () => {
    await logReport();
    await pressButtons('North');
    await pressControl('radio', 'Creek');
    await pressButtons('Share day report', 'WhatsApp', 'Back');

    await openLog();
    await pressControl('radio', 'Creek');

    expect(listControlNames('button').filter((name) => name.includes('Shared'))).toEqual([
      expect.stringMatching(/^Creek/),
    ]);
  });

  it('lists an edited note', async () => {
    await logReport();
    await openLog();

    await pressButtons('North');
    await typeText('Note', 'Client asked to wait');
    await pressButtons('Save note', 'Back');

    expect(await findControl('button', /^North.*Client asked to wait$/)).toBeVisible();
  });

  it('deletes an entry after a confirmation', async () => {
    await logReport();
    await openLog();

    await pressButtons('North', 'Delete entry', 'Delete');

    expect(screen.getByText('No decisions yet')).toBeVisible();
  });

  it('labels measured values on the card, with their Delta T', async () => {
    await logReport();
    await openLog();

    await pressButtons('North', 'Application record');
    await typeText('Temperature', '20');
    await typeText('Humidity', '50');
    await pressButtons('Save');

    expect(screen.getByText('Measured')).toBeVisible();
    expect(screen.getByText('6.3 °C')).toBeVisible();
  });

  it('refuses an area that could be read as 1.25 or 1250', async () => {
    await logReport();
    await openLog();

    await pressButtons('North', 'Application record');
    await typeText('Area treated', '1,250');
    await pressButtons('Save');

    expect(screen.getByText(/no thousands separator/)).toBeVisible();
  });

  it('exports a CSV file', async () => {
    const { services } = await logReport();
    await openLog();

    await pressButtons('Export as CSV');

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'amaina-log-2027-01-09.csv', text: expect.stringContaining('North') },
    ]);
  });

  it('is hidden by a lapse and comes back with a new purchase', async () => {
    const { services } = await logReport();
    await openLog();

    await act(() => services.billing.setStatus('free'));
    await waitUntilSettled();
    expect(screen.getByText('Your entry is kept and comes back with Pro.')).toBeVisible();

    await pressButtons('See Pro', 'Subscribe');
    expect(await findControl('button', /^North.*Shared/)).toBeVisible();
  });
});
