import { File, Paths } from 'expo-file-system';

import { fileStorage } from '../../src/adapters/fileStorage';

// jest-expo backs expo-file-system with the library's own in-memory mock.
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

it('writes under the documents directory, creating missing directories', async () => {
  await fileStorage.writeText('log/2027/entry.json', 'Talhão');
  expect(await new File(Paths.document, 'log/2027/entry.json').text()).toBe('Talhão');
});

it('replaces the whole text of an existing file', async () => {
  await fileStorage.writeText('fields/north.json', 'a longer text');
  await fileStorage.writeText('fields/north.json', 'short');
  expect(await fileStorage.readText('fields/north.json')).toBe('short');
});

it('reads a missing file as null', async () => {
  expect(await fileStorage.readText('missing.json')).toBeNull();
});

it('moves a file over an existing target', async () => {
  await fileStorage.writeText('north.json', 'old');
  await fileStorage.writeText('north.tmp', 'new');
  await fileStorage.moveFile('north.tmp', 'north.json');
  expect(await fileStorage.readText('north.json')).toBe('new');
  expect(await fileStorage.readText('north.tmp')).toBeNull();
});

it('moves a file into a missing directory', async () => {
  await fileStorage.writeText('north.json', 'text');
  await fileStorage.moveFile('north.json', 'invalid/north.json');
  expect(await fileStorage.listFiles('invalid')).toEqual(['north.json']);
});

it('deletes a file', async () => {
  await fileStorage.writeText('north.json', 'text');
  await fileStorage.deleteFile('north.json');
  expect(await fileStorage.readText('north.json')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('missing.json')).resolves.toBeUndefined();
});

it('lists file names without subdirectories', async () => {
  await fileStorage.writeText('forecasts/-33.9_-60.57.json', '{}');
  await fileStorage.writeText('forecasts/nested/other.json', '{}');
  expect(await fileStorage.listFiles('forecasts')).toEqual(['-33.9_-60.57.json']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStorage.listFiles('missing')).toEqual([]);
});
