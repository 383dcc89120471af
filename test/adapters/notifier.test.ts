import * as Notifications from 'expo-notifications';

import { setPlatform } from './setPlatform';
import { createNotifier } from '../../src/adapters/notifier';
import type { LocalNotification } from '../../src/core/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const removeListener = jest.fn();
const NOW = Date.UTC(2027, 0, 9, 12);
const TARGET = { fieldId: 'north', time: NOW };
const CHANNEL_NAMES = { morning: 'Mañana', window_open: 'Ventanas', window_cancelled: 'Cambios' };

function buildNotification(time: number | null): LocalNotification {
  return {
    id: 'morning-1',
    channel: 'morning',
    title: 'North',
    body: '7–11 AM',
    time,
    target: TARGET,
  };
}

function buildResponse(data: object = TARGET, date = NOW) {
  const notification = { date, request: { identifier: 'morning-1', content: { data } } };
  return { notification } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  nativeModule.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

function subscribeListener() {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);
  return listener;
}

jest.useFakeTimers({ now: NOW });

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  nativeModule.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

it('displays notifications while the app is in the foreground', async () => {
  createNotifier();
  const handler = nativeModule.setNotificationHandler.mock.lastCall![0]!;
  expect(await handler.handleNotification(buildResponse().notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('configureChannels', () => {
  it('creates one named channel per alert type on Android', async () => {
    setPlatform('android');
    await createNotifier().configureChannels(CHANNEL_NAMES);
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    expect(nativeModule.setNotificationChannelAsync.mock.calls).toEqual([
      ['morning', { name: 'Mañana', importance: DEFAULT }],
      ['window_open', { name: 'Ventanas', importance: DEFAULT }],
      ['window_cancelled', { name: 'Cambios', importance: HIGH }],
    ]);
  });

  it('does nothing on iOS', async () => {
    await createNotifier().configureChannels(CHANNEL_NAMES);
    expect(nativeModule.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe.each([
  ['getPermission', 'getPermissionsAsync'],
  ['requestPermission', 'requestPermissionsAsync'],
] as const)('%s', (methodName, nativeMethodName) => {
  it.each([
    [true, { status: 'granted', granted: true, canAskAgain: true }],
    [false, { status: 'denied', granted: false, canAskAgain: true }],
    [false, { status: 'denied', granted: false, canAskAgain: false }],
    [false, { status: 'denied', granted: true, canAskAgain: true }],
  ])('returns isGranted %s for %j', async (isGranted, response) => {
    nativeModule[nativeMethodName].mockResolvedValue(
      response as Notifications.NotificationPermissionsStatus,
    );
    expect(await createNotifier()[methodName]()).toEqual({
      isGranted,
      canAskAgain: response.canAskAgain,
    });
  });
});

describe('scheduleNotification', () => {
  it('uses a date trigger on its channel for a future time', async () => {
    await createNotifier().scheduleNotification(buildNotification(NOW + 60_000));
    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'morning-1',
      content: { title: 'North', body: '7–11 AM', sound: true, data: TARGET },
      trigger: { type: 'date', date: NOW + 60_000, channelId: 'morning' },
    });
  });

  it.each([
    ['null', null],
    ['in the past', NOW - 60_000],
    ['less than a second ahead', NOW + 500],
  ])('displays at once when time is %s', async (_, time) => {
    await createNotifier().scheduleNotification(buildNotification(time));
    const [request] = nativeModule.scheduleNotificationAsync.mock.lastCall!;
    expect(request.trigger).toEqual({ channelId: 'morning' });
  });

  it('cancels the pending notification that an immediate one replaces', async () => {
    await createNotifier().scheduleNotification(buildNotification(null));
    expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('morning-1');
  });
});

it('cancels a notification by id', async () => {
  await createNotifier().cancelNotification('morning-2');
  expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('morning-2');
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app', () => {
    nativeModule.getLastNotificationResponse.mockReturnValue(buildResponse());
    expect(subscribeListener().mock.calls).toEqual([[TARGET]]);
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    nativeModule.getLastNotificationResponse.mockReturnValue(buildResponse());
    const listener = subscribeListener();
    emitResponse(buildResponse());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears a handled tap so that a later subscriber does not receive it', () => {
    subscribeListener();
    emitResponse(buildResponse());
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a later notification that reuses an id', () => {
    const listener = subscribeListener();
    emitResponse(buildResponse());
    emitResponse(buildResponse(TARGET, NOW + 60_000));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a tap whose data is not a target', () => {
    const listener = subscribeListener();
    emitResponse(buildResponse({ fieldId: 7 }));
    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    createNotifier().subscribeToTaps(jest.fn())();
    expect(removeListener).toHaveBeenCalled();
  });
});
