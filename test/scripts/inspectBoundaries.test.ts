import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildKml } from '../support/boundaryFixtures';

const SCRIPT_PATH = join(__dirname, '../../scripts/inspectBoundaries.ts');
const KML = buildKml('<name>Gate</name><Point><coordinates>3,45</coordinates></Point>', '');
const directory = mkdtempSync(join(tmpdir(), 'inspect-boundaries-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(content: string): string {
  const path = join(directory, 'farm.kml');
  writeFileSync(path, content);
  return path;
}

function runScript(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH, ...args], {
    encoding: 'utf8',
  });
}

it('prints the fields and the skipped count with --json', () => {
  expect(JSON.parse(runScript(writeFixture(KML), '--json').stdout)).toEqual({
    fields: [{ name: 'Gate', lat: 45, lon: 3, hectares: null }],
    skippedCount: 1,
  });
});

it('prints a table by default', () => {
  expect(runScript(writeFixture(KML)).stdout).toMatch(/^Gate +45.00000 +3.00000 +point\nFields: 1/);
});

it('exits with status 1 and the cause when the file is refused', () => {
  expect(runScript(writeFixture(KML.slice(0, -30)), '--json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'The file is damaged or incomplete.\n',
  });
});

it('prints the usage when no file is given', () => {
  expect(runScript()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});
