import { File, Paths } from 'expo-file-system';
import { PixelRatio, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { setPlatform } from './setPlatform';
import { captureView } from '../../src/adapters/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 360, height: 900 };
const CAPTURE_URI = 'file:///external/capture.png';

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
  jest.mocked(captureRef).mockResolvedValue(CAPTURE_URI);
  const captureFile = new File(CAPTURE_URI);
  captureFile.create({ intermediates: true, overwrite: true });
  captureFile.write('pixels');
});

it.each([
  ['android', 'pixels', { width: 1080, height: 2700 }],
  ['ios', 'points', { width: 540, height: 1350 }],
] as const)('on %s requests a 1080-pixel width in %s', async (platform, _, expectedSize) => {
  setPlatform(platform);
  await captureView(VIEW, SIZE);
  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', ...expectedSize });
});

it.each([CAPTURE_URI, '/external/capture.png'])(
  'copies %s into the internal cache',
  async (path) => {
    jest.mocked(captureRef).mockResolvedValue(path);
    const imageFile = new File(await captureView(VIEW, SIZE));
    expect(imageFile.uri.startsWith(Paths.cache.uri)).toBe(true);
    expect(await imageFile.text()).toBe('pixels');
  },
);

it('releases the temporary capture', async () => {
  await captureView(VIEW, SIZE);
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});

it('retries a failed iOS capture with useRenderInContext and no scaling', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('drawViewHierarchyInRect failed'));
  await captureView(VIEW, SIZE);
  expect(captureRef).toHaveBeenLastCalledWith(VIEW, { format: 'png', useRenderInContext: true });
});

it('rejects when an Android capture fails', async () => {
  setPlatform('android');
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Failed to snapshot view'));
  await expect(captureView(VIEW, SIZE)).rejects.toThrow('Failed to snapshot view');
});
