import { readReplayInput } from './replay/input';
import { formatReplayJson, formatReplayTable } from './replay/output';
import { blendModelHours } from '../src/domain/blend';
import { evaluateForecast } from '../src/domain/evaluatedForecast';
import { hasUsableHour } from '../src/domain/freshness';
import { describeError } from '../src/weather/httpClient';
import { API_MODELS } from '../src/weather/openMeteoResponse';

function runReplay(args: string[]): void {
  const { forecast, kpBins, rules, isJsonOutput } = readReplayInput(args);
  if (!hasUsableHour(forecast, forecast.startTime)) {
    console.warn(
      `replay: the response has no 10 m wind of ${Object.values(API_MODELS).join(', ')}`,
    );
  }
  // No verdict depends on the cache metadata.
  const cachedForecast = { ...forecast, fetchedAt: forecast.startTime, requestDays: 0 };
  const evaluated = evaluateForecast(cachedForecast, blendModelHours(forecast, kpBins), rules);
  console.log(isJsonOutput ? formatReplayJson(evaluated) : formatReplayTable(evaluated));
}

try {
  runReplay(process.argv.slice(2));
} catch (error) {
  console.error(`replay: ${describeError(error)}`);
  process.exitCode = 1;
}
