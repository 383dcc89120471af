import assert from 'node:assert/strict';

import { PROJECT_ROOT, runExpoCommand } from './expoCli';
import { readTextFile } from './fileReaders';

interface AndroidResolution {
  modules: {
    packageName: string;
    projects?: { sourceDir: string; modules: { classifier: string }[] }[];
  }[];
  configuration?: { buildFromSource?: string[] };
}

interface AppleResolution {
  modules: { packageName: string; pods: { podspecDir: string }[]; modules: { class: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function queryAutolinking<Result>(subcommand: string, platform: string): Result {
  const args = [subcommand, '--platform', platform, '--json'];
  return JSON.parse(runExpoCommand('expo-modules-autolinking', args));
}

/** The Gradle project directories of all linked Expo modules and React Native libraries. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = queryAutolinking<AndroidResolution>('resolve', 'android');
  const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

// Autolinking repeats the class names in expo-module.config.json without checking that they exist,
// so the next two functions compare them with the sources.

function readLinkedKotlinSource({ modules }: AndroidResolution, packageName: string): string {
  const project = modules.find((module) => module.packageName === packageName)?.projects?.[0];
  assert.ok(project?.modules[0], `${packageName} is not linked on Android`);
  const segments = project.modules[0].classifier.split('.');
  const source = readTextFile(project.sourceDir, 'src/main/java', `${segments.join('/')}.kt`);
  assert.match(source, new RegExp(`^package ${segments.slice(0, -1).join('.')}$`, 'm'));
  assert.match(source, new RegExp(`^class ${segments.at(-1)} : Module\\b`, 'm'));
  return source;
}

function readLinkedSwiftSource({ modules }: AppleResolution, packageName: string): string {
  const linkedPackage = modules.find((module) => module.packageName === packageName);
  const pod = linkedPackage?.pods[0];
  const className = linkedPackage?.modules[0]?.class;
  assert.ok(pod && className, `${packageName} is not linked on iOS`);
  const source = readTextFile(pod.podspecDir, `${className}.swift`);
  assert.match(source, new RegExp(`^public final class ${className}: Module\\b`, 'm'));
  return source;
}

export function checkAutolinking(): void {
  const android = queryAutolinking<AndroidResolution>('resolve', 'android');
  const apple = queryAutolinking<AppleResolution>('resolve', 'apple');

  assert.match(readTextFile(PROJECT_ROOT, 'modules/store-billing/index.ts'), /\('StoreBilling'\)/);
  assert.match(readLinkedKotlinSource(android, 'store-billing'), /Name\("StoreBilling"\)/);
  assert.match(readLinkedSwiftSource(apple, 'store-billing'), /Name\("StoreBilling"\)/);

  assert.ok(
    readLinkedKotlinSource(android, 'expo-intent-launcher').includes('Intent.EXTRA_STREAM'),
    'The expo-intent-launcher patch is not applied; run npx patch-package',
  );
  assert.ok(
    android.configuration?.buildFromSource?.includes('expo-intent-launcher'),
    'buildFromSource lacks expo-intent-launcher, so Gradle would link the unpatched prebuilt AAR',
  );
}
