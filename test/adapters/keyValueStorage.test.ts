import { keyValueStorage } from '../../src/adapters/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads back a stored value', async () => {
  await keyValueStorage.setItem('settings', '{"lang":"pt"}');
  expect(await keyValueStorage.getItem('settings')).toBe('{"lang":"pt"}');
});
