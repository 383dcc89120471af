import type { SourceShape } from './sourceFeature';
import { MAX_NAME_LENGTH } from '../../domain/field';

/** In order of priority, as `normalizeAttribute` returns them. A .dbf truncates at 10 characters. */
const NAME_ATTRIBUTES = [
  ...['name', 'fieldname', 'fldname', 'fieldnm', 'paddockname', 'paddockna'],
  ...['nombrelote', 'nombrelot', 'nomlote', 'nometalhao', 'nometalha', 'nomparcelle', 'nomparcel'],
  ...['nombre', 'nome', 'nom', 'naam', 'schlagname'],
  ...['field', 'paddock', 'lote', 'potrero', 'talhao', 'parcela', 'parcelle', 'parcel', 'plot'],
  ...['title', 'label', 'campo'],
];

function normalizeAttribute(attribute: string): string {
  return attribute
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

export function isNameAttribute(attribute: string): boolean {
  return NAME_ATTRIBUTES.includes(normalizeAttribute(attribute));
}

function normalizeName(value: unknown): string {
  if (typeof value !== 'string' && !Number.isFinite(value)) return '';
  return String(value)
    .normalize('NFC')
    .split(/[\0-\x1f]/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join(' ');
}

function findName(properties: Record<string, unknown>): string | undefined {
  const candidates = Object.entries(properties).flatMap(([attribute, value]) => {
    const priority = NAME_ATTRIBUTES.indexOf(normalizeAttribute(attribute));
    const name = priority >= 0 ? normalizeName(value) : '';
    return name ? [{ priority, name }] : [];
  });
  return candidates.sort((first, second) => first.priority - second.priority)[0]?.name;
}

/** Truncates `name`, never inside a surrogate pair, so that the whole suffix fits. */
function formatName(name: string, suffix: string): string {
  const truncated = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, '');
  return (truncated.trimEnd() + suffix).trim();
}

export function getShapeName(
  { feature, partNumber }: SourceShape,
  fileName: string,
  shapeNumber: number,
): string {
  const name = findName(feature.properties);
  if (name) return formatName(name, partNumber ? ` (${partNumber})` : '');
  return formatName(normalizeName(fileName.replace(/\.\w+$/, '')), ` ${shapeNumber}`);
}
