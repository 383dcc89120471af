import type { Vertex } from '../../../src/domain/field';
import { computeHectares, isInsidePolygon } from '../../../src/domain/polygon';
import { MAX_FILE_BYTES } from '../../../src/files/boundaries/boundaryImportError';
import { importBoundaries } from '../../../src/files/boundaries/importBoundaries';
import {
  buildFeature,
  buildGeoJson,
  buildPickedFile,
  buildPolygon,
  buildSquare,
  importContent,
  importPolygons,
  SQUARE,
  SQUARE_POLYGON,
} from '../../support/boundaryFixtures';

const POINT = { type: 'Point', coordinates: [-60.5, -33.8] };

function importGeometries(...geometries: unknown[]) {
  return importContent(buildGeoJson(geometries.map((geometry) => buildFeature(geometry))));
}

describe('shapes', () => {
  it('returns the name, point, outline and area of a polygon, and no other attribute', async () => {
    const feature = buildFeature(buildPolygon(SQUARE), { name: 'North', owner: 'Ana' });
    expect((await importContent(buildGeoJson([feature]))).shapes).toEqual([
      {
        name: 'North',
        lat: expect.closeTo(-33.895, 4),
        lon: expect.closeTo(-60.575, 4),
        polygon: SQUARE_POLYGON,
        hectares: expect.closeTo(102.6, 1),
      },
    ]);
  });

  it('returns a point with no polygon or area', async () => {
    expect((await importGeometries(POINT)).shapes).toMatchObject([
      { lat: -33.8, lon: -60.5, polygon: null, hectares: null },
    ]);
  });

  it.each([
    ['a bare feature', buildFeature()],
    ['a bare geometry', buildPolygon(SQUARE)],
    ['an array of features', [buildFeature()]],
    ['a polygon with a hole', buildPolygon(SQUARE, buildSquare(-60.578, -33.898, 0.002))],
    ['an unclosed ring', buildPolygon(SQUARE.slice(0, -1))],
    ['repeated positions', buildPolygon(SQUARE.flatMap((position) => [position, position]))],
    ['Z values', buildPolygon(SQUARE.map((position, index) => [...position, index]))],
    ['more than 7 decimals', buildPolygon(SQUARE.map(([x, y]) => [x + 1e-9, y - 1e-9]))],
    ['a closed line', { type: 'LineString', coordinates: SQUARE }],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [buildPolygon(SQUARE)] }],
  ])('reads the outer ring from %s', async (_, geoJson) => {
    expect(await importPolygons(JSON.stringify(geoJson))).toEqual([SQUARE_POLYGON]);
  });

  it.each([
    ['a null geometry', null],
    ['an empty multipolygon', { type: 'MultiPolygon', coordinates: [] }],
    ['an unknown type', { type: 'Circle', coordinates: [1, 2] }],
    ['an open line', { type: 'LineString', coordinates: SQUARE.slice(0, -1) }],
    ['a ring of one repeated position', buildPolygon(Array(4).fill([1, 2]))],
    ['a ring with no area', buildPolygon(SQUARE.map(([, y]) => [1, y]))],
    ['a ring with an invalid position', buildPolygon([...SQUARE, [null, 1]])],
    ['a ring wider than any field', buildPolygon(buildSquare(0, 0, 80))],
    ['a point out of range', { type: 'Point', coordinates: [10, 95] }],
  ])('skips and counts %s', async (_, geometry) => {
    expect(await importGeometries(geometry, POINT)).toMatchObject({
      shapes: [{ lat: -33.8 }],
      skippedCount: 1,
    });
  });

  it('puts the point inside a polygon whose centroid is outside', async () => {
    const chevron = [
      [10, 50],
      [10.01, 50.02],
      [10.02, 50],
      [10.01, 50.018],
    ];
    const [shape] = (await importGeometries(buildPolygon(chevron))).shapes;
    expect(isInsidePolygon(shape!, shape!.polygon!)).toBe(true);
  });

  it.each([0.0002, 0.004])(
    'simplifies a circle of radius %d° within 0.5%% of its area',
    async (radius) => {
      const circle = Array.from({ length: 2000 }, (_, index): Vertex => {
        const angle = (index / 1000) * Math.PI;
        return [50 + radius * Math.sin(angle), 10 + radius * Math.cos(angle)];
      });
      const ring = circle.map(([lat, lon]) => [lon, lat]);
      const [shape] = (await importGeometries(buildPolygon(ring))).shapes;
      expect(shape!.polygon!.length).toBeLessThan(100);
      expect(Math.abs(shape!.hectares! / computeHectares(circle) - 1)).toBeLessThan(0.005);
    },
  );
});

it('reports increasing progress that ends at 1', async () => {
  const fractions: number[] = [];
  const file = buildPickedFile(buildGeoJson([buildFeature(), buildFeature(POINT)]));
  await importBoundaries(file, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
});

describe('refusals', () => {
  it.each([
    ['an empty file', 'not_boundary_file', ''],
    ['a CSV file', 'not_boundary_file', 'name,lat,lon\nNorth,1,2'],
    ['other JSON', 'not_boundary_file', '{"features":["maps"]}'],
    ['other XML', 'not_boundary_file', '<?xml version="1.0"?><gpx></gpx>'],
    ['truncated GeoJSON', 'damaged', buildGeoJson([buildFeature()]).slice(0, -20)],
    ['an empty collection', 'no_shapes', buildGeoJson([])],
    ['a collection of null geometries', 'no_shapes', buildGeoJson([buildFeature(null)])],
  ])('rejects %s with %s', async (_, code, content) => {
    await expect(importContent(content, 'farm.geojson')).rejects.toMatchObject({ code });
  });

  it('rejects an oversized file without reading it', async () => {
    const file = { name: 'farm.kml', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    await expect(importBoundaries(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('rejects an oversized file whose reported size is 0', async () => {
    const file = { ...buildPickedFile(new Uint8Array(MAX_FILE_BYTES + 1)), sizeBytes: 0 };
    await expect(importBoundaries(file)).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('rejects with damaged when the file cannot be read', async () => {
    const file = { ...buildPickedFile(''), readBytes: () => Promise.reject(new Error('EIO')) };
    await expect(importBoundaries(file)).rejects.toMatchObject({ code: 'damaged' });
  });

  it('accepts 500 shapes', async () => {
    expect((await importGeometries(...Array(500).fill(POINT))).shapes).toHaveLength(500);
  });

  it('counts each part of a multipolygon toward the shape limit', async () => {
    const geometry = { type: 'MultiPolygon', coordinates: Array(501).fill([SQUARE]) };
    await expect(importGeometries(geometry)).rejects.toMatchObject({
      code: 'too_many_shapes',
      shapeCount: 501,
    });
  });
});
