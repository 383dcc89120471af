import assert from 'node:assert/strict';
import path from 'node:path';

import { readTextFile, readXmlElements } from './fileReaders';
import { LANGUAGES } from '../../src/domain/settings';

const EXPECTED_USAGE_KEYS = [
  // Added by expo-dev-client, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

/** Maps each key of a property list to the strings in its value. */
function readPlistStrings(plistPath: string): Record<string, string[]> {
  const stringsByKey: Record<string, string[]> = {};
  let currentStrings: string[] = [];
  for (const { tagName, textContent } of readXmlElements(plistPath, '*')) {
    if (tagName === 'key') stringsByKey[textContent ?? ''] = currentStrings = [];
    if (tagName === 'string') currentStrings.push(textContent ?? '');
  }
  return stringsByKey;
}

function checkInfoPlist(appDirectory: string): void {
  const infoPlist = readPlistStrings(path.join(appDirectory, 'Info.plist'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
  assert.deepEqual(infoPlist.UIUserInterfaceStyle, ['Automatic']);
  assert.deepEqual(infoPlist.UIBackgroundModes?.sort(), ['fetch', 'processing']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
}

function checkLocationDescriptions(appDirectory: string): void {
  const descriptions = LANGUAGES.map((lang) => {
    const strings = readTextFile(appDirectory, `Supporting/${lang}.lproj/InfoPlist.strings`);
    const description = /^NSLocationWhenInUseUsageDescription = "(.+)";$/m.exec(strings)?.[1];
    assert.ok(description, `${lang}.lproj lacks NSLocationWhenInUseUsageDescription`);
    return description;
  });
  assert.equal(
    new Set(descriptions).size,
    LANGUAGES.length,
    'NSLocationWhenInUseUsageDescription is identical in two languages',
  );
}

function checkGoogleMaps(appDirectory: string, expectedMapsKey: string | null): void {
  const appDelegate = readTextFile(appDirectory, 'AppDelegate.swift');
  assert.equal(/provideAPIKey\("(.*)"\)/.exec(appDelegate)?.[1] ?? null, expectedMapsKey);
  assert.equal(
    readTextFile(appDirectory, '../Podfile').includes('react-native-maps/Google'),
    expectedMapsKey !== null,
    'The Podfile must list react-native-maps/Google if and only if there is a key',
  );
}

export function checkIosProject(projectDirectory: string, expectedMapsKey: string | null): void {
  const appDirectory = path.join(projectDirectory, 'ios/Amaina');
  checkInfoPlist(appDirectory);
  checkLocationDescriptions(appDirectory);
  checkGoogleMaps(appDirectory, expectedMapsKey);
  assert.deepEqual(readPlistStrings(path.join(appDirectory, 'Amaina.entitlements')), {});
}
