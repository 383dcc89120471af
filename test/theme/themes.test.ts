import { THEME_PREFERENCES } from '../../src/domain/settings';
import { resolveTheme } from '../../src/theme/themes';

it.each([
  ['auto', false, 'light'],
  ['auto', true, 'dark'],
  ['light', true, 'light'],
  ['dark', false, 'dark'],
] as const)('resolves %s with isSystemDark %p to %s', (theme, isSystemDark, expected) => {
  expect(resolveTheme({ theme, sunMode: false }, isSystemDark).name).toBe(expected);
});

it.each(THEME_PREFERENCES)('lets sun mode override %s', (theme) => {
  expect(resolveTheme({ theme, sunMode: true }, true).name).toBe('sun');
});
