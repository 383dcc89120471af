import type { FieldGeometry, Vertex } from '../../src/domain/field';
import { resolveGeometry } from '../../src/domain/fieldGeometry';
import { isInsidePolygon } from '../../src/domain/polygon';

/** Parses "0,0 0,9 9,0" as vertices in thousandths of a degree. */
function parseVertices(text: string): Vertex[] {
  return text
    .split(' ')
    .map((pair) => pair.split(',').map((value) => Number(value) / 1000) as Vertex);
}

const L_SHAPE = parseVertices('0,0 0,9 2,9 2,2 9,2 9,0');
const INSIDE = { lat: 0.001, lon: 0.008 };
const OUTSIDE = { lat: 0.004, lon: 0.004 };

it('gives a field with no polygon for a pin alone', () => {
  expect(resolveGeometry({ pin: INSIDE, vertices: [], isPinFixed: true })).toEqual({
    geometry: { ...INSIDE, polygon: null },
  });
});

it('returns no_location with neither a pin nor a vertex', () => {
  expect(resolveGeometry({ pin: null, vertices: [], isPinFixed: false })).toEqual({
    error: 'no_location',
  });
});

it('keeps a pin that is inside the boundary', () => {
  expect(resolveGeometry({ pin: INSIDE, vertices: L_SHAPE, isPinFixed: false })).toEqual({
    geometry: { ...INSIDE, polygon: L_SHAPE },
  });
});

it.each([null, OUTSIDE])('moves the unfixed pin %j inside a concave boundary', (pin) => {
  const { geometry } = resolveGeometry({ pin, vertices: L_SHAPE, isPinFixed: false }) as {
    geometry: FieldGeometry;
  };
  expect(isInsidePolygon(geometry, L_SHAPE)).toBe(true);
});

it('returns pin_outside for a fixed pin outside the boundary', () => {
  expect(resolveGeometry({ pin: OUTSIDE, vertices: L_SHAPE, isPinFixed: true })).toEqual({
    error: 'pin_outside',
  });
});

it.each([
  ['a vertex that was tapped twice', '0,0 0,9 0,9 2,9 2,2 9,2 9,0'],
  ['a last vertex that repeats the first', '0,0 0,9 2,9 2,2 9,2 9,0 0,0'],
])('drops %s', (_, text) => {
  expect(
    resolveGeometry({ pin: INSIDE, vertices: parseVertices(text), isPinFixed: false }),
  ).toEqual({ geometry: { ...INSIDE, polygon: L_SHAPE } });
});

it.each([
  ['too_few_vertices', '0,0'],
  ['too_few_vertices', '0,0 0,9'],
  ['too_few_vertices', '0,0 0,9 0,9'],
  ['self_intersecting', '0,0 9,9 0,9 9,0'],
])('returns %s for %s', (error, text) => {
  expect(
    resolveGeometry({ pin: INSIDE, vertices: parseVertices(text), isPinFixed: false }),
  ).toEqual({ error });
});
