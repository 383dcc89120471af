import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import type { PointForecast } from '../../src/domain/forecast';
import type { KpBin } from '../../src/domain/kp';
import { METHOD_IDS } from '../../src/domain/methods';
import { PRESET_IDS } from '../../src/domain/profiles';
import { resolveRules, type Rules } from '../../src/domain/rules';
import { fieldConditionsSchema } from '../../src/storage/schemas';
import { describeError } from '../../src/weather/httpClient';
import { parseKpResponse } from '../../src/weather/noaaKpResponse';
import { parseForecastResponse } from '../../src/weather/openMeteoResponse';

interface ReplayInput {
  forecast: PointForecast;
  kpBins: KpBin[];
  rules: Rules;
  isJsonOutput: boolean;
}

const USAGE =
  'npm run -s replay -- FILE [--method ID] [--profile ID] [--kp FILE] [--conditions JSON] [--json]';

const OPTIONS = {
  method: { type: 'string', default: 'drone_spray' },
  profile: { type: 'string', default: 'standard' },
  kp: { type: 'string' },
  conditions: { type: 'string', default: '{}' },
  json: { type: 'boolean', default: false },
} as const;

/** Prefixes any error from `parseValue` with `inputName`, an option or a file path. */
function parseInput<T>(inputName: string, parseValue: () => T): T {
  try {
    return parseValue();
  } catch (cause) {
    throw new Error(`${inputName}: ${describeError(cause)}`, { cause });
  }
}

function parseFile<T>(path: string, parseText: (text: string) => T): T {
  // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  // TextDecoder drops a byte-order mark, which JSON.parse rejects.
  return parseInput(path, () => parseText(new TextDecoder().decode(readFileSync(absolutePath))));
}

function parseSingleForecast(text: string): PointForecast {
  const forecasts = parseForecastResponse(text);
  const [forecast] = forecasts;
  if (!forecast || forecasts.length > 1) {
    throw new Error(
      `response has ${forecasts.length} locations, expected 1; save one array element per file`,
    );
  }
  return forecast;
}

export function readReplayInput(args: string[]): ReplayInput {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [path] = positionals;
  if (!path || positionals.length > 1) {
    throw new Error(`received ${positionals.length} files, expected 1; usage: ${USAGE}`);
  }
  const methodId = parseInput('--method', () => z.enum(METHOD_IDS).parse(values.method));
  const profileId = parseInput('--profile', () => z.enum(PRESET_IDS).parse(values.profile));
  const conditions = parseInput('--conditions', () =>
    fieldConditionsSchema.parse(JSON.parse(values.conditions)),
  );
  return {
    forecast: parseFile(path, parseSingleForecast),
    kpBins: values.kp === undefined ? [] : parseFile(values.kp, parseKpResponse),
    rules: resolveRules({ methodId, profileId, conditions }, []),
    isJsonOutput: values.json,
  };
}
