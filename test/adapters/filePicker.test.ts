import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from '../../src/adapters/filePicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

it('offers files of any MIME type', async () => {
  await filePicker.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('returns null when the user cancels', async () => {
  expect(await filePicker.pickFile()).toBeNull();
});

it('returns the original name with the size and bytes of the cached copy', async () => {
  const cachedCopy = new File(Paths.cache, '5f2c.kmz');
  cachedCopy.write(new Uint8Array([80, 75, 3]));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'Lotes.kmz', uri: cachedCopy.uri, lastModified: 0 }],
  });
  const pickedFile = await filePicker.pickFile();
  expect(pickedFile).toMatchObject({ name: 'Lotes.kmz', sizeBytes: 3 });
  expect([...(await pickedFile!.readBytes())]).toEqual([80, 75, 3]);
});
