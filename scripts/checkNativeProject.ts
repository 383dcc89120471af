// Generates the native projects in a temporary directory and checks them. Needs no platform SDK.
import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './native/androidProject';
import { checkAutolinking } from './native/autolinking';
import { PROJECT_ROOT, runExpoCommand, runInTemporaryDirectory } from './native/expoCli';
import { checkIosProject } from './native/iosProject';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'src'];

function runPrebuild(projectDirectory: string, environment: Record<string, string>): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  runExpoCommand('expo', ['prebuild', '--no-install', '--template', templatePath], {
    workingDirectory: projectDirectory,
    environment,
  });
}

/** The app mounts Google Maps on these platforms, which crashes it where there is no key. */
function readGoogleMapsPlatforms(environment: Record<string, string>): string[] {
  const config = runExpoCommand('expo', ['config', '--type', 'public', '--json'], { environment });
  return JSON.parse(config).extra.googleMapsPlatforms;
}

function checkPrebuild(androidMapsKey: string | null, iosMapsKey: string | null): void {
  const environment = {
    GOOGLE_MAPS_ANDROID_API_KEY: androidMapsKey ?? '',
    GOOGLE_MAPS_IOS_API_KEY: iosMapsKey ?? '',
  };
  const googleMapsPlatforms = readGoogleMapsPlatforms(environment);
  assert.deepEqual(
    googleMapsPlatforms,
    [androidMapsKey && 'android', iosMapsKey && 'ios'].filter(Boolean),
  );
  runInTemporaryDirectory((projectDirectory) => {
    runPrebuild(projectDirectory, environment);
    checkAndroidProject(projectDirectory, androidMapsKey);
    checkIosProject(projectDirectory, iosMapsKey);
  });
}

checkAutolinking();
console.log('Autolinking: passed');
checkPrebuild('android-maps-key', 'ios-maps-key');
console.log('Prebuild with Maps keys: passed');
checkPrebuild(null, null);
console.log('Prebuild without Maps keys: passed');
