import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { setPlatform } from './setPlatform';
import { createSharing } from '../../src/adapters/sharing';
import type { ImageShare } from '../../src/core/sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));
jest.useFakeTimers();

const imageFile = new File(Paths.cache, 'report.png');
const SHARE: ImageShare = { uri: imageFile.uri, text: 'North: map link', target: 'whatsapp' };
const CONTENT_URI = 'content://com.example.amaina/report.png';
const addAppStateListener = jest.mocked(AppState.addEventListener);

/** Like the native modules, leaves the promise pending for as long as the target is open. */
async function openTarget(): Promise<never> {
  await Promise.resolve();
  addAppStateListener.mock.lastCall?.[1]('background');
  return new Promise(() => {});
}

function installPackages(...packageNames: string[]) {
  jest.mocked(startActivityAsync).mockImplementation(async (_action, params) => {
    if (!packageNames.includes(params!.packageName!)) throw new Error('ActivityNotFoundException');
    return openTarget();
  });
}

function listLaunchedPackages() {
  return jest.mocked(startActivityAsync).mock.calls.map(([, params]) => params?.packageName);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(CONTENT_URI);
  jest.mocked(shareAsync).mockImplementation(openTarget);
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('sends WhatsApp a readable content URI and the text', async () => {
    installPackages('com.whatsapp', 'com.whatsapp.w4b');
    await createSharing().shareImage(SHARE);
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual([
      [
        'android.intent.action.SEND',
        {
          packageName: 'com.whatsapp',
          type: 'image/png',
          flags: 1,
          extra: {
            'android.intent.extra.STREAM': CONTENT_URI,
            'android.intent.extra.TEXT': SHARE.text,
          },
        },
      ],
    ]);
  });

  it('opens WhatsApp Business when WhatsApp is not installed', async () => {
    installPackages('com.whatsapp.w4b');
    await createSharing().shareImage(SHARE);
    expect(listLaunchedPackages()).toEqual(['com.whatsapp', 'com.whatsapp.w4b']);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('opens the system sheet when no WhatsApp is installed', async () => {
    installPackages();
    await createSharing().shareImage(SHARE);
    expect(shareAsync).toHaveBeenCalledWith(SHARE.uri, { mimeType: 'image/png' });
  });

  it('skips WhatsApp when target is system', async () => {
    installPackages('com.whatsapp');
    await createSharing().shareImage({ ...SHARE, target: 'system' });
    expect(listLaunchedPackages()).toEqual([]);
  });

  it('removes the AppState listener of every launch attempt', async () => {
    installPackages('com.whatsapp.w4b');
    await createSharing().shareImage(SHARE);
    const subscriptions = addAppStateListener.mock.results.map(({ value }) => value);
    expect(subscriptions.map(({ remove }) => remove.mock.calls.length)).toEqual([1, 1]);
  });
});

describe('on iOS', () => {
  it('cannot target WhatsApp', () => {
    expect(createSharing().canTargetWhatsApp).toBe(false);
  });

  it('resolves while the system sheet is still open', async () => {
    const share = createSharing().shareImage(SHARE);
    await jest.runAllTimersAsync();
    await share;
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(listLaunchedPackages()).toEqual([]);
  });
});

it.each(['android', 'ios'] as const)(
  'rejects on %s when the sheet cannot open',
  async (platform) => {
    setPlatform(platform);
    jest.mocked(shareAsync).mockRejectedValue(new Error('File is not readable'));
    await expect(createSharing().shareImage({ ...SHARE, target: 'system' })).rejects.toThrow(
      'not readable',
    );
  },
);

it('shares text as a cache file with the given name and MIME type', async () => {
  jest.mocked(shareAsync).mockResolvedValue();
  await createSharing().shareFile({ fileName: 'log.csv', mimeType: 'text/csv', text: 'Talhão,9' });
  const expectedFile = new File(Paths.cache, 'log.csv');
  expect(shareAsync).toHaveBeenCalledWith(expectedFile.uri, { mimeType: 'text/csv' });
  expect(await expectedFile.text()).toBe('Talhão,9');
});
