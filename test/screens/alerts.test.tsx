import { act, screen } from '@testing-library/react-native';

import { createSampleFields } from '../../dev/sampleFields';
import {
  findControl,
  listControlNames,
  openFieldEditor,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  waitUntilSettled,
} from '../support/renderApp';
import {
  CREEK,
  getLocalHourTime,
  NORTH,
  scriptWindows,
  type TestSetup,
} from '../support/testServices';

const TOMORROW_WINDOW: TestSetup = {
  fields: [NORTH, CREEK],
  settings: { isPro: true },
  weather: scriptWindows([31, 35]),
};
const CREEK_TOMORROW = { fieldId: CREEK.id, time: getLocalHourTime(31) };

async function expectCreekForecastForTomorrow() {
  expect(await findControl('button', 'Creek Ground boom')).toBeVisible();
  expect(await findControl('tab', 'Tomorrow')).toBeSelected();
}

describe('the history', () => {
  it('shows an unread badge until it is opened', async () => {
    await renderApp(TOMORROW_WINDOW);
    expect(listControlNames('tab')).toContain('Alerts, 1 unread');

    await openTab('Alerts');

    expect(listControlNames('tab')).toContain('Alerts');
  });

  it('opens the forecast of a tapped field on the day of its window', async () => {
    await renderApp(TOMORROW_WINDOW);

    await openTab('Alerts');
    await pressButtons('Creek');

    await expectCreekForecastForTomorrow();
  });

  it('records an alert, and prompts, while notifications are refused', async () => {
    await renderApp(
      TOMORROW_WINDOW,
      ({ notifier }) => (notifier.permission = { isGranted: false, canAskAgain: false }),
    );

    await openTab('Alerts');

    expect(screen.getByText('2 new windows')).toBeVisible();
    expect(screen.getByText(/^Notifications are off/)).toBeVisible();
  });
});

describe('an announced window that has started', () => {
  beforeEach(() => renderApp({ settings: { isPro: true }, weather: scriptWindows([7, 12]) }));

  it('is marked as open', async () => {
    await openTab('Alerts');

    expect(screen.getByText('open now')).toBeVisible();
  });

  it('is not marked as open once an edit turns the hour red', async () => {
    await openFieldEditor();
    await pressControl('checkbox', 'East');
    await pressButtons('Save');

    await openTab('Alerts');

    expect(screen.queryByText('open now')).toBeNull();
  });
});

it('does not mark an announced window as open once an edit shortens it', async () => {
  await renderApp({
    settings: { isPro: true },
    weather: (hour) => ({ dirDeg: hour < 10 ? 90 : 270 }),
  });
  await openFieldEditor();
  await pressControl('checkbox', 'East');
  await pressButtons('Save');

  await openTab('Alerts');

  expect(screen.queryByText('open now')).toBeNull();
});

describe('a notification tap', () => {
  it('opens the field from a cold start', async () => {
    await renderApp(TOMORROW_WINDOW, ({ notifier }) => (notifier.launchTarget = CREEK_TOMORROW));

    await expectCreekForecastForTomorrow();
  });

  it('opens the field from another screen', async () => {
    const { services } = await renderApp(TOMORROW_WINDOW);
    await pressButtons('Settings');

    act(() => services.notifier.tapNotification(CREEK_TOMORROW));
    await waitUntilSettled();

    await expectCreekForecastForTomorrow();
  });
});

describe('the settings', () => {
  async function renderAlertSettings(...args: Parameters<typeof renderApp>) {
    const { services } = await renderApp(...args);
    await openTab('Alerts');
    await pressButtons('Alert settings');
    return { services, listScheduled: () => [...services.notifier.scheduled.values()] };
  }

  it('schedule three mornings once the explained permission is granted', async () => {
    const { listScheduled } = await renderAlertSettings(
      {},
      ({ notifier }) => (notifier.permission = { isGranted: false, canAskAgain: true }),
    );

    await pressButtons('Turn on', 'Continue');

    expect(listScheduled()).toHaveLength(3);
  });

  it('open the system settings when the permission cannot be requested again', async () => {
    const { services } = await renderAlertSettings(
      {},
      ({ notifier }) => (notifier.permission = { isGranted: false, canAskAgain: false }),
    );
    const openAppSettings = jest.spyOn(services.system, 'openAppSettings');

    await pressButtons('Turn on', 'Open phone settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  it('move the morning notice to a new time', async () => {
    const { listScheduled } = await renderAlertSettings();

    await pressButtons('Time +30 min');

    expect(listScheduled().map(({ time }) => time)).toEqual(
      [30.5, 54.5, 78.5].map(getLocalHourTime),
    );
  });

  it('cancel the scheduled mornings when the notice is turned off', async () => {
    const { listScheduled } = await renderAlertSettings();

    await pressControl('switch', 'Morning notice');

    expect(listScheduled()).toEqual([]);
  });

  it('replace the one morning field of a free user', async () => {
    const { listScheduled } = await renderAlertSettings({ fields: [NORTH, CREEK] });

    await pressButtons('Fields in the notice');
    await pressControl('radio', 'Creek');

    expect(listScheduled()[0]?.body).toMatch(/^Creek: [^\n]*\nForecast from/);
  });

  it('refuse a sixth morning field', async () => {
    const fields = createSampleFields(6).map((field, index) => ({
      ...field,
      inMorning: index < 5,
    }));
    await renderAlertSettings({ fields, settings: { isPro: true } });

    await pressButtons('Fields in the notice');
    await pressControl('checkbox', 'Nursery');

    expect(await findControl('checkbox', 'Nursery')).not.toBeChecked();
    expect(screen.getByText(/holds up to 5 fields/)).toBeOnTheScreen();
  });
});
