import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The checks must give the same result without a network and whatever .env contains. */
const ISOLATED_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

interface CommandOptions {
  workingDirectory?: string;
  environment?: Record<string, string>;
}

/** Runs a command that the expo package installs and returns its standard output. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  args: string[],
  { workingDirectory = PROJECT_ROOT, environment }: CommandOptions = {},
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), args, {
    cwd: workingDirectory,
    env: { ...process.env, ...ISOLATED_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runInTemporaryDirectory(callback: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'amaina-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
