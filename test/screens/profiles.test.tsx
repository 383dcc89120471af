import { act, screen } from '@testing-library/react-native';

import { PRESET_PROFILES } from '../../src/domain/profiles';
import {
  findControl,
  openFieldEditor,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import type { TestSetup } from '../support/testServices';

/** 16 km/h is green for a Standard boom and amber for a Strict one. */
async function renderProfileEditor(setup?: TestSetup) {
  const app = await renderApp({ weather: () => ({ wind10: 16, gust: 18 }), ...setup });
  await openFieldEditor();
  await pressButtons('Profile');
  return app;
}

it('shows the limits that a preset gives for the method', async () => {
  await renderProfileEditor();

  await pressControl('radio', 'Strict');

  expect(screen.getByText('from 14.4 km/h')).toBeVisible();
});

it('recolors Now offline when the preset changes', async () => {
  const { services } = await renderProfileEditor();
  act(() => services.connectivity.setOnline(false));

  await pressControl('radio', 'Strict');
  await pressButtons('Done', 'Save');
  await openTab('Now');

  expect(screen.getByText('Caution')).toBeVisible();
});

it('counts the suitable hours as a custom limit is typed', async () => {
  await renderProfileEditor();
  await pressButtons('New custom profile');
  expect(screen.getByText('72 of the next 72 hours are suitable')).toBeVisible();

  await typeText('Wind, Caution from', '15,5');

  expect(screen.getByText('0 of the next 72 hours are suitable')).toBeVisible();
});

it('judges the field with a saved custom profile', async () => {
  await renderProfileEditor();

  await pressButtons('New custom profile');
  await typeText('Wind, Caution from', '15');
  await pressButtons('Save profile', 'Save');
  await openTab('Now');

  expect(screen.getByText('Caution')).toBeVisible();
});

it('keeps every untouched limit exact when saved in mph and inches', async () => {
  const { stores } = await renderProfileEditor({ settings: { windUnit: 'mph', rainUnit: 'in' } });

  await pressButtons('New custom profile', 'Save profile');

  expect(stores.profiles.getState()[0]?.limits).toEqual(PRESET_PROFILES.standard.limits);
});

it.each([
  ['Wind, Minimum', '18', 'Must be above the minimum.'],
  ['Wind, Stop above', '81', 'Enter 0 to 80 km/h.'],
  ['Rain, Caution from', '0.05', 'Enter 0.1 to 20 mm.'],
  ['Gusts, Caution from', 'abc', 'Enter a number.'],
  ['Gusts, Caution from', '', 'Enter a number.'],
])('refuses "%s" of "%s"', async (label, text, expectedMessage) => {
  await renderProfileEditor();
  await pressButtons('New custom profile');

  await typeText(label, text);
  await pressButtons('Save profile');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('refuses the name of another profile', async () => {
  await renderProfileEditor();
  await pressButtons('New custom profile');

  await typeText('Profile name', 'strict');
  await pressButtons('Save profile');

  expect(screen.getByText('Another profile has this name.')).toBeVisible();
});

it('selects the profile of the field again after another one is deleted', async () => {
  await renderProfileEditor();
  await pressButtons('New custom profile', 'Save profile', 'Back', 'Discard');
  await openFieldEditor();
  await pressButtons('Profile');

  await pressControl('radio', 'Custom');
  await pressButtons('Edit Custom', 'Delete profile', 'Delete');

  expect(await findControl('radio', 'Standard')).toBeChecked();
});

it('counts the hours with the sensitive sides of a field that has no name yet', async () => {
  await renderApp();
  await openFieldEditor();
  await typeText('Field name', '');

  await pressControl('checkbox', 'East');
  await pressButtons('Profile');

  expect(screen.getByText('0 of the next 72 hours are suitable')).toBeVisible();
});
