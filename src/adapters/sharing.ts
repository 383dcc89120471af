import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { captureView } from './viewCapture';
import { waitUntilOpened } from './waitUntilOpened';
import type { ImageShare, Sharing } from '../core/sharing';

/** WhatsApp, then WhatsApp Business. */
const WHATSAPP_PACKAGE_NAMES = ['com.whatsapp', 'com.whatsapp.w4b'];
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const PNG_MIME_TYPE = 'image/png';

/** Returns whether a WhatsApp opened. `packageName` and STREAM rely on the launcher's patch. */
async function openWhatsApp({ uri, text }: ImageShare): Promise<boolean> {
  const extra = {
    'android.intent.extra.STREAM': new File(uri).contentUri,
    'android.intent.extra.TEXT': text,
  };
  for (const packageName of WHATSAPP_PACKAGE_NAMES) {
    try {
      await waitUntilOpened(
        startActivityAsync('android.intent.action.SEND', {
          packageName,
          type: PNG_MIME_TYPE,
          flags: FLAG_GRANT_READ_URI_PERMISSION,
          extra,
        }),
      );
      return true;
    } catch {
      // The launcher rejects when `packageName` is not installed.
    }
  }
  return false;
}

export function createSharing(): Sharing {
  const canTargetWhatsApp = Platform.OS === 'android';
  return {
    canTargetWhatsApp,
    captureView,

    async shareImage(share) {
      if (canTargetWhatsApp && share.target === 'whatsapp' && (await openWhatsApp(share))) return;
      await waitUntilOpened(shareAsync(share.uri, { mimeType: PNG_MIME_TYPE }));
    },

    async shareFile({ fileName, mimeType, text }) {
      const file = new File(Paths.cache, fileName);
      file.write(text);
      await waitUntilOpened(shareAsync(file.uri, { mimeType }));
    },
  };
}
