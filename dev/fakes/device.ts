import { createEmitter } from './emitter';
import { version } from '../../package.json';
import type { LocationResult, PickedFile, SystemService } from '../../src/core/device';
import type { FileShare, ImageShare, Sharing } from '../../src/core/sharing';
import type { Coordinates } from '../../src/domain/coordinates';
import type { TimeZone } from '../../src/domain/localTime';
import type { LocalePreferences } from '../../src/domain/settings';

/** The fake phone stands in cropland near Pergamino, Argentina. */
export const DEVICE_LOCATION: Coordinates = { lat: -33.8012, lon: -60.7036 };
export const DEVICE_ZONE: TimeZone = {
  name: 'America/Argentina/Buenos_Aires',
  fallbackOffsetMinutes: -180,
};

/** Follows the real clock until `fixedTime` is set. */
export function createFakeClock() {
  const clock = {
    fixedTime: null as number | null,
    getTime: () => clock.fixedTime ?? Date.now(),
  };
  return clock;
}

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribeToChanges: changes.addListener,
    setOnline(value: boolean) {
      isOnline = value;
      changes.emitValue(value);
    },
  };
}

export function createFakeLocation() {
  const location = {
    result: { status: 'found', coordinates: DEVICE_LOCATION } as LocationResult,
    getCurrentLocation: async () => location.result,
  };
  return location;
}

export function createFakeDeviceLocale() {
  const locale = {
    preferences: {
      languageCodes: ['en'],
      usesMetricSystem: true,
      usesCelsius: true,
    } as LocalePreferences,
    zone: DEVICE_ZONE,
    getPreferences: () => locale.preferences,
    getTimeZone: () => locale.zone,
  };
  return locale;
}

export function createFakeFilePicker() {
  const picker = {
    file: null as PickedFile | null,
    pickFile: async () => picker.file,
  };
  return picker;
}

export function createFakeSharing() {
  const sharedImages: ImageShare[] = [];
  const sharedFiles: FileShare[] = [];
  const sharing: Sharing = {
    canTargetWhatsApp: true,
    captureView: async () => 'file:///report.png',
    shareImage: async (share) => void sharedImages.push(share),
    shareFile: async (share) => void sharedFiles.push(share),
  };
  return { ...sharing, sharedImages, sharedFiles };
}

export function createFakeSystem(): SystemService {
  return {
    appVersion: version,
    createId: () => Math.random().toString(36).slice(2),
    openUrl: async () => {},
    openAppSettings: async () => {},
    playHapticTick: () => {},
    hideSplashScreen: () => {},
    applyAppearance: () => {},
  };
}
