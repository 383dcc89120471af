import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { roundNullable } from '../src/domain/rounding';
import { type BoundaryImport, importBoundaries } from '../src/files/boundaries/importBoundaries';

const USAGE = 'Usage: npm run -s inspect-boundaries -- FILE [--json]';

function formatAsJson({ shapes, skippedCount }: BoundaryImport): string {
  const fields = shapes.map(({ name, lat, lon, hectares }) => ({
    name,
    lat,
    lon,
    hectares: roundNullable(hectares, 4),
  }));
  return JSON.stringify({ fields, skippedCount });
}

function formatAsTable({ shapes, skippedCount }: BoundaryImport): string {
  const nameWidth = Math.max(...shapes.map(({ name }) => name.length));
  const rows = shapes.map(({ name, lat, lon, hectares }) => {
    const area = hectares === null ? 'point' : `${hectares.toFixed(2)} ha`;
    const cells = [lat.toFixed(5), lon.toFixed(5), area].map((cell) => cell.padStart(11));
    return [name.padEnd(nameWidth), ...cells].join(' ');
  });
  const totalHectares = shapes.reduce((sum, { hectares }) => sum + (hectares ?? 0), 0);
  const summary = `Fields: ${shapes.length} (${totalHectares.toFixed(2)} ha), skipped: ${skippedCount}`;
  return [...rows, summary].join('\n');
}

async function inspectBoundaries(): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return USAGE;
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${path} is a directory, expected a file.`);

  const file = { name: basename(path), sizeBytes: stats.size, readBytes: () => readFile(path) };
  const result = await importBoundaries(file);
  return values.json ? formatAsJson(result) : formatAsTable(result);
}

inspectBoundaries().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
