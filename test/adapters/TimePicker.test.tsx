import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from './setPlatform';
import { TimePicker } from '../../src/adapters/TimePicker';
import type { Language } from '../../src/domain/settings';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(platform: 'android' | 'ios', lang: Language = 'en') {
  setPlatform(platform);
  const onChange = jest.fn();
  render(<TimePicker value="18:30" onChange={onChange} lang={lang} accessibilityLabel="Time" />);
  if (platform === 'ios')
    return { onChange, options: jest.mocked(DateTimePicker).mock.lastCall![0] };
  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  return { onChange, options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
}

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  it('passes value to the native picker as a time in UTC', () => {
    const { options } = openPicker(platform);
    expect(options).toMatchObject({ mode: 'time', timeZoneName: 'UTC' });
    expect(options.value.toISOString()).toContain('T18:30');
  });

  it('reports the picked time as zero-padded HH:mm', () => {
    const { options, onChange } = openPicker(platform);
    const timestamp = Date.UTC(2000, 0, 1, 0, 5);
    options.onValueChange!({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
    expect(onChange).toHaveBeenCalledWith('00:05');
  });
});

it("sets the iOS picker's locale to lang", () => {
  expect(openPicker('ios', 'fr').options).toMatchObject({ locale: 'fr' });
});

it.each([
  ['en', '6:30 PM', false],
  ['es', '18:30', true],
] as const)('uses the clock format of %s on Android', (lang, expectedLabel, is24Hour) => {
  expect(openPicker('android', lang).options).toMatchObject({ is24Hour });
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
