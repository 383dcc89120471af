import { screen } from '@testing-library/react-native';

import { createSampleFields } from '../../dev/sampleFields';
import {
  findControl,
  listControlNames,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  CREEK,
  NORTH,
  scriptWindows,
  type TestSetup,
  type WeatherScript,
} from '../support/testServices';

async function renderFields(setup?: TestSetup) {
  const app = await renderApp(setup);
  await openTab('Fields');
  return app;
}

describe('the list', () => {
  it('activates a tapped field', async () => {
    await renderFields({ fields: [NORTH, CREEK] });

    await pressButtons('Creek');

    expect(await findControl('button', 'Creek Active')).toBeVisible();
  });

  it('finds a field whatever the case and accents of the search', async () => {
    await renderFields({ fields: [...createSampleFields(9), { ...NORTH, name: 'Talhão' }] });

    await typeText('Search fields', 'TALHAO');

    expect(listControlNames('button').filter((name) => name.startsWith('Options'))).toEqual([
      'Options for Talhão',
    ]);
  });

  it('keeps a field whose deletion is cancelled', async () => {
    const { stores } = await renderFields();

    await pressButtons('Options for North', 'Delete field', 'Cancel');

    expect(stores.fields.getState()).toEqual([NORTH]);
  });

  it('activates another field when the active one is deleted', async () => {
    await renderFields({ fields: [NORTH, CREEK], settings: { activeFieldId: NORTH.id } });

    await pressButtons('Options for North', 'Delete field', 'Delete');

    expect(await findControl('button', 'Creek Active')).toBeVisible();
  });

  it.each(['Now', 'Forecast', 'Map', 'Fields'])(
    'offers to add a field on %s after the last one is deleted',
    async (tab) => {
      await renderApp();
      await openTab(tab);
      await openTab('Fields');

      await pressButtons('Options for North', 'Delete field', 'Delete');
      await openTab(tab);

      expect(screen.getByText('No fields yet')).toBeVisible();
    },
  );
});

describe('the planner', () => {
  const weather: WeatherScript = (hour, query) =>
    (query.point.lat === CREEK.lat ? scriptWindows([30, 32]) : scriptWindows([26, 28], [33, 38]))(
      hour,
      query,
    );

  beforeEach(async () => {
    const fields = [NORTH, CREEK].map((field) => ({ ...field, conditions: { jobHours: 3 } }));
    await renderFields({ fields, weather });
    await pressControl('radio', 'Planner');
    await pressControl('radio', 'Tomorrow');
  });

  it('orders the fields by the window that closes first', () => {
    expect(listControlNames('button').filter((name) => name.includes('needs'))).toEqual([
      expect.stringMatching(/^Creek .*Too short: 6–8 AM/),
      expect.stringMatching(/^North .*Fits 9 AM–2 PM/),
    ]);
  });

  it.each([
    ['Close', 'Tomorrow'],
    ['Subscribe', 'Tue 12'],
  ])('after %s on the paywall of a locked day, shows %s', async (button, expectedDay) => {
    await pressControl('radio', 'Tue 12');

    await pressButtons(button);

    expect(await findControl('radio', expectedDay)).toBeChecked();
  });

  it('opens the forecast of a tapped field on the planned day', async () => {
    await pressButtons('Creek');

    expect(await findControl('button', 'Creek Ground boom')).toBeVisible();
    expect(await findControl('tab', 'Tomorrow')).toBeSelected();
  });
});
