import type { Coordinates } from '../domain/coordinates';
import type { TimeZone } from '../domain/localTime';
import type { Language, LocalePreferences, ThemePreference } from '../domain/settings';

export type Unsubscribe = () => void;

export interface Clock {
  getTime(): number;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'unavailable' };

export interface LocationService {
  /** Requests the while-in-use permission if needed. Never rejects; a timeout is `unavailable`. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
  getTimeZone(): TimeZone;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Text files in the app's private documents. Paths are relative and use "/". */
export interface FileStorage {
  /** Null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. Not atomic: an interrupted write leaves a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** Not atomic: it deletes `targetPath` first and then renames. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** The names of the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface BackgroundScheduler {
  /** Asks the operating system to run the refresh about every 3 h. Idempotent. */
  registerRefreshTask(): Promise<void>;
}

export interface SystemService {
  appVersion: string;
  createId(): string;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHapticTick(): void;
  hideSplashScreen(): void;
  /** Themes what the operating system draws: dialogs, the keyboard and the root view. */
  applyAppearance(appearance: { theme: ThemePreference; backgroundColor: string }): void;
}

/** A compact control for the trailing side of a row: shows `value` and opens the system picker. */
export interface TimePickerProps {
  /** 24-hour "HH:mm". */
  value: string;
  onChange(value: string): void;
  lang: Language;
  accessibilityLabel: string;
}
