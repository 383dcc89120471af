import { createDefaultSettings } from '../../src/domain/settings';

const LOCALE = { languageCodes: ['en'], usesMetricSystem: true, usesCelsius: true };

it("selects the first supported language of the device's list", () => {
  expect(createDefaultSettings({ ...LOCALE, languageCodes: ['ca', 'es', 'en'] }).lang).toBe('es');
});

it('selects English when no device language is supported', () => {
  expect(createDefaultSettings({ ...LOCALE, languageCodes: ['de'] }).lang).toBe('en');
});

it.each([
  [true, true, { windUnit: 'kmh', tempUnit: 'c', rainUnit: 'mm' }],
  [false, false, { windUnit: 'mph', tempUnit: 'f', rainUnit: 'in' }],
  [false, true, { windUnit: 'mph', tempUnit: 'c', rainUnit: 'in' }],
])(
  'maps usesMetricSystem %p and usesCelsius %p to %j',
  (usesMetricSystem, usesCelsius, expected) => {
    expect(createDefaultSettings({ ...LOCALE, usesMetricSystem, usesCelsius })).toMatchObject(
      expected,
    );
  },
);
