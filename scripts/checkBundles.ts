// Exports the production bundles and checks from their source maps what went into them.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand, runInTemporaryDirectory } from './native/expoCli';
import { readTextFile } from './native/fileReaders';

const PLATFORMS = ['android', 'ios'];
/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|scripts|test)\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const { fileMetadata } = JSON.parse(readTextFile(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readTextFile(`${bundlePath}.map`)).sources;

  // Also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN assumes.
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
  );

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform} bundle: passed (${sources.length} modules, ${sizeMb} MB)`);
}

runInTemporaryDirectory((outputDirectory) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand('expo', [
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
});
