import { AppState, Platform } from 'react-native';

/** Longer than the iOS share sheet takes to reject an unreadable file. */
const IOS_PRESENTATION_DELAY_MS = 500;

/**
 * Resolves once a share target is on screen. `launch` rejects at once when the target cannot open,
 * but resolves only after the user returns, and the process may be killed before that.
 *
 * On Android the target pauses the app, which also stops its timers. On iOS the sheet opens inside
 * the app and emits no event.
 */
export function waitUntilOpened(launch: Promise<unknown>): Promise<void> {
  let stopWaiting: () => void;
  return new Promise<void>((resolve, reject) => {
    if (Platform.OS === 'android') {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') resolve();
      });
      stopWaiting = () => subscription.remove();
    } else {
      const timer = setTimeout(resolve, IOS_PRESENTATION_DELAY_MS);
      stopWaiting = () => clearTimeout(timer);
    }
    launch.then(() => resolve(), reject);
  }).finally(() => stopWaiting());
}
