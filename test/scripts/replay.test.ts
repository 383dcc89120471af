import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readReplayInput } from '../../scripts/replay/input';
import { formatReplayJson, formatReplayTable } from '../../scripts/replay/output';
import { buildEvaluatedForecast, buildRules, NULL_VALUES } from '../support/forecastBuilders';
import { buildForecastBody, buildKpBody } from '../support/providerResponses';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const inputDirectory = mkdtempSync(join(tmpdir(), 'amaina-replay-'));

function writeInputFile(name: string, text: string): string {
  const path = join(inputDirectory, name);
  writeFileSync(path, text);
  return path;
}

/** Runs the script as npm does when it is called from `inputDirectory`. */
function runReplay(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, INIT_CWD: inputDirectory },
    encoding: 'utf8',
  });
}

/** 30 hours from a local midnight in the past, green only from 22:00 to 03:00. */
const BODY = buildForecastBody({
  zone: { name: 'America/Sao_Paulo', fallbackOffsetMinutes: -180 },
  startTime: Date.parse('2021-06-15T03:00:00Z'),
  hourCount: 30,
  getValues: (hourIndex) => (hourIndex >= 22 && hourIndex < 27 ? {} : { wind10: 21 }),
});
const forecastPath = writeInputFile('forecast.json', JSON.stringify(BODY));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

describe('the command', () => {
  it('prints only the JSON of every hour and window with --json', () => {
    const { status, stdout, stderr } = runReplay('forecast.json', '--json');
    const hours = Array.from({ length: 30 }, (_, hourIndex) => ({
      time: new Date(Date.UTC(2021, 5, 15, 3 + hourIndex)).toISOString(),
      ...(hourIndex >= 22 && hourIndex < 27
        ? { color: 'green', reasons: [] }
        : { color: 'red', reasons: ['wind_high'] }),
    }));
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    expect(JSON.parse(stdout)).toEqual({ hours, windows: [{ label: '22:00 → 03:00 +1' }] });
  });

  it("prints a table in the response's zone by default", () => {
    const { stdout } = runReplay('forecast.json');
    expect(stdout).toMatch(/^2021-06-15 00:00 +red +21\.0 .* wind_high$/m);
    expect(stdout).toContain('Window 2021-06-15 22:00 → 03:00 +1 (5 h)');
  });

  it('applies the bins of --kp', () => {
    const body = buildKpBody([{ time: Date.parse('2021-06-16T03:00:00Z'), kp: 4.67 }]);
    writeInputFile('kp.json', JSON.stringify(body));
    const { stdout } = runReplay('forecast.json', '--kp', 'kp.json', '--json');
    expect(JSON.parse(stdout).windows).toEqual([{ label: '22:00 → 00:00 +1' }]);
  });

  it('warns when no requested model has a wind', () => {
    const body = buildForecastBody({ getValues: () => NULL_VALUES });
    expect(runReplay(writeInputFile('null.json', JSON.stringify(body)))).toMatchObject({
      status: 0,
      stderr: expect.stringContaining('no 10 m wind of ecmwf_ifs'),
    });
  });

  it('exits 1 with a one-line cause for a file that is not JSON', () => {
    writeInputFile('page.html', '<html>\n<p>\nBad gateway');
    expect(runReplay('page.html', '--json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^replay: page\.html: .*not valid JSON\n$/),
    });
  });
});

describe('readReplayInput', () => {
  it('defaults to drone_spray, Standard and no conditions', () => {
    expect(readReplayInput([forecastPath]).rules).toEqual(buildRules('drone_spray', 'standard'));
  });

  it('builds the rules from --method, --profile and --conditions', () => {
    const options = ['--method=boom', '--profile=strict', '--conditions={"rainfastHours":4}'];
    expect(readReplayInput([forecastPath, ...options]).rules).toEqual(
      buildRules('boom', 'strict', { rainfastHours: 4 }),
    );
  });

  it.each([
    ['a byte-order mark', `\uFEFF${JSON.stringify(BODY)}`],
    ['CRLF line endings', JSON.stringify(BODY, null, 2).replaceAll('\n', '\r\n')],
    ['an array of one location', JSON.stringify([BODY])],
  ])('reads the same forecast from a file with %s', (_, text) => {
    expect(readReplayInput([writeInputFile('variant.json', text)])).toEqual(
      readReplayInput([forecastPath]),
    );
  });

  it.each([
    ['--method=plane', /^--method: .*"drone_spray"/],
    ['--profile=custom', /^--profile: .*"tolerant"/],
    ['--conditions={"rainFastHours":4}', /^--conditions: .*"rainFastHours"/],
    ['--conditions={"labelLimits":{"maxWind":19}}', /^--conditions: labelLimits: .*"maxWind"/],
    ['--conditions={"rainfastHours":13}', /^--conditions: rainfastHours: .*12/],
    ['--conditions={rainfastHours:4}', /^--conditions: .*JSON/],
    ['--kp=absent.json', /^absent\.json: .*ENOENT/],
    ['--verbose', /Unknown option '--verbose'/],
    ['second.json', /received 2 files, expected 1/],
  ])('rejects the argument %s', (argument, expectedMessage) => {
    expect(() => readReplayInput([forecastPath, argument])).toThrow(expectedMessage);
  });

  it('gives the usage when FILE is absent', () => {
    expect(() => readReplayInput([])).toThrow('usage: npm run -s replay -- FILE');
  });

  it('rejects a response with several locations', () => {
    const path = writeInputFile('array.json', JSON.stringify([BODY, BODY]));
    expect(() => readReplayInput([path])).toThrow('response has 2 locations, expected 1');
  });
});

describe('the output', () => {
  const rainyForecast = buildEvaluatedForecast({ getValues: () => ({ rainMm: 2, rainProb: 90 }) });

  it('lists a reason once when two of its thresholds are breached', () => {
    expect(JSON.parse(formatReplayJson(rainyForecast)).hours[0].reasons).toEqual(['rain']);
  });

  it('states that there is no window', () => {
    expect(formatReplayTable(rainyForecast)).toContain('No suitable window.');
  });
});
