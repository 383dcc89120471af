import type { Element } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './autolinking';
import { readXmlElements } from './fileReaders';
import { LANGUAGES } from '../../src/domain/settings';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

function getAndroidName(element: Element): string | null {
  return element.getAttribute('android:name');
}

/** Approximates Gradle's manifest merge; the manifests of Maven dependencies are not available. */
function listMergedPermissions(appManifestPath: string) {
  const libraryManifestPaths = listAndroidLibraryDirectories()
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter(existsSync);
  const elements = [appManifestPath, ...libraryManifestPaths].flatMap((manifestPath) =>
    readXmlElements(manifestPath, 'uses-permission'),
  );
  const removedNames = elements
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map(getAndroidName);
  return [...new Set(elements.map(getAndroidName))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

export function checkAndroidProject(
  projectDirectory: string,
  expectedMapsKey: string | null,
): void {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const manifestPath = path.join(appDirectory, MANIFEST_PATH);
  assert.deepEqual(listMergedPermissions(manifestPath), EXPECTED_PERMISSIONS);

  const [application] = readXmlElements(manifestPath, 'application');
  const allowBackup = application?.getAttribute('android:allowBackup');
  assert.equal(allowBackup, 'false', `android:allowBackup is ${allowBackup}, expected false`);

  const localeConfigPath = path.join(appDirectory, 'src/main/res/xml/locale_config.xml');
  assert.deepEqual(readXmlElements(localeConfigPath, 'locale').map(getAndroidName), LANGUAGES);

  const mapsKeyElement = readXmlElements(manifestPath, 'meta-data').find(
    (element) => getAndroidName(element) === 'com.google.android.geo.API_KEY',
  );
  assert.equal(mapsKeyElement?.getAttribute('android:value') ?? null, expectedMapsKey);
}
