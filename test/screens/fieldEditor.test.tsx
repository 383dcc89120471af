import { screen, within } from '@testing-library/react-native';

import type { Vertex } from '../../src/domain/field';
import { isInsidePolygon } from '../../src/domain/polygon';
import {
  advanceTime,
  doubleTapButton,
  listControlNames,
  openFieldEditor,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  tapMap,
  typeText,
} from '../support/renderApp';
import { CREEK, NORTH, type TestSetup } from '../support/testServices';

async function renderEditor(setup?: TestSetup) {
  const app = await renderApp(setup);
  await openFieldEditor();
  return { ...app, getField: (index = 0) => app.stores.fields.getState()[index]! };
}

async function fillNewField() {
  await openTab('Fields');
  await pressButtons('Add field');
  await typeText('Field name', ' South ');
  await pressButtons('Location and boundary');
  await typeText('Coordinates or map link', 'https://maps.google.com/?q=-35.1,-61.2');
  await pressButtons('Done');
}

describe('saving', () => {
  it('adds a field from a pasted map link', async () => {
    const { stores } = await renderApp();

    await fillNewField();
    await pressButtons('Save');

    expect(stores.fields.getState()[1]).toMatchObject({ name: 'South', lat: -35.1, lon: -61.2 });
  });

  it('adds one field on a double tap', async () => {
    const { stores } = await renderApp();

    await fillNewField();
    await doubleTapButton('Save');

    expect(stores.fields.getState()).toHaveLength(2);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderEditor();

    await typeText('Field name', name);
    await pressButtons('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('shows a failed save, and saves the same form once there is space', async () => {
    const { services, getField } = await renderEditor();
    await typeText('Field name', 'South');

    jest.spyOn(services.fileStorage, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButtons('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await pressButtons('Save');
    expect(getField().name).toBe('South');
  });

  it('changes no stored value when the form is opened and saved in mph and °F', async () => {
    const field = { ...NORTH, conditions: { labelLimits: { maxWindKmh: 19, maxTempC: 27.3 } } };
    const { getField } = await renderEditor({
      fields: [field],
      settings: { windUnit: 'mph', tempUnit: 'f' },
    });

    await pressButtons('Save');

    expect(getField()).toEqual(field);
  });
});

describe('leaving', () => {
  it('asks first when the form has changed', async () => {
    await renderEditor();

    await typeText('Field name', 'South');
    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Field name')).toHaveDisplayValue('South');
  });

  it('keeps the stored field when the changes are discarded', async () => {
    await renderEditor();

    await typeText('Field name', 'South');
    await pressButtons('Back', 'Discard');

    expect(listControlNames('button')).toContain('Options for North');
  });
});

it('keeps a tapped pin when a slow GPS fix arrives after it', async () => {
  const { services, getField } = await renderEditor();
  const { location } = services;
  location.getCurrentLocation = () =>
    new Promise((resolve) => setTimeout(() => resolve(location.result), 5000));
  await pressButtons('Location and boundary', 'Use my location');

  await tapMap({ lat: -34.5, lon: -60.25 });
  await advanceTime(5000);
  await pressButtons('Done', 'Save');

  expect(getField()).toMatchObject({ lat: -34.5, lon: -60.25 });
});

describe('the boundary', () => {
  async function drawBoundary(...vertices: Vertex[]) {
    await pressButtons('Location and boundary');
    await pressControl('radio', 'Boundary');
    for (const [lat, lon] of vertices) await tapMap({ lat, lon });
    await pressButtons('Done');
  }

  it('moves the forecast point inside the drawn polygon', async () => {
    const { getField } = await renderEditor();

    await drawBoundary([-34, -61], [-34, -60.99], [-34.01, -60.99]);
    await pressButtons('Save');

    expect(isInsidePolygon(getField(), getField().polygon!)).toBe(true);
  });

  it('shows the pin until the first corner is placed', async () => {
    await renderEditor();
    await pressButtons('Location and boundary');

    await pressControl('radio', 'Boundary');

    expect(within(screen.getByTestId('tile-map')).getByLabelText('Pin')).toBeOnTheScreen();
  });

  it('refuses two corners and keeps them', async () => {
    await renderEditor();

    await drawBoundary([-34, -61], [-34, -60.99]);

    expect(screen.getByText(/at least three corners/)).toBeVisible();
    expect(screen.getByText('2 corners')).toBeVisible();
  });

  it('refuses a self-crossing outline', async () => {
    await renderEditor();

    await drawBoundary([-34, -61], [-34.01, -60.99], [-34, -60.99], [-34.01, -61]);

    expect(screen.getByText(/crosses itself/)).toBeVisible();
  });
});

describe('conditions', () => {
  it('makes Now red once the downwind side is marked', async () => {
    await renderEditor({ weather: () => ({ dirDeg: 270 }) });

    await pressControl('checkbox', 'East');
    await pressButtons('Save');
    await openTab('Now');

    expect(screen.getByText('Drift to a sensitive side: toward E')).toBeVisible();
  });

  it('stores a label limit typed in mph as km/h', async () => {
    const { getField } = await renderEditor({ settings: { windUnit: 'mph' } });

    await pressButtons('Label limits');
    await typeText('Max. wind', '10');
    await pressButtons('Save');

    expect(getField().conditions.labelLimits?.maxWindKmh).toBeCloseTo(16.09, 2);
  });

  it('copies the conditions to the ticked fields', async () => {
    const { getField } = await renderEditor({ fields: [NORTH, CREEK] });

    await pressButtons('Dry time');
    await pressControl('radio', '4 h');
    await pressButtons('Copy to other fields');
    await pressControl('checkbox', 'Creek');
    await pressButtons('Done', 'Save');

    expect(getField(1).conditions).toEqual({ rainfastHours: 4 });
  });

  it('hides the spray conditions of a mapping field', async () => {
    await renderEditor({ fields: [{ ...NORTH, methodId: 'drone_mapping' }] });

    expect(screen.queryByText(/Keep spray away|Dry time|Label limits/)).toBeNull();
    expect(screen.getByText('Working hours')).toBeVisible();
  });
});
