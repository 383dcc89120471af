import { zipSync } from 'fflate';

import type { PickedFile } from '../../src/core/device';
import { importBoundaries } from '../../src/files/boundaries/importBoundaries';
import type { Position } from '../../src/files/boundaries/sourceFeature';

export type FileContent = string | Uint8Array;

/** A closed clockwise ring whose south-west corner is [x, y]. */
export function buildSquare(x: number, y: number, size = 0.01): Position[] {
  return [
    [x, y],
    [x, y + size],
    [x + size, y + size],
    [x + size, y],
    [x, y],
  ];
}

export const SQUARE = buildSquare(-60.58, -33.9);
export const SQUARE_POLYGON = [
  [-33.9, -60.58],
  [-33.89, -60.58],
  [-33.89, -60.57],
  [-33.9, -60.57],
];

export function buildPolygon(...rings: unknown[]) {
  return { type: 'Polygon', coordinates: rings };
}

export function buildFeature(geometry: unknown = buildPolygon(SQUARE), properties: unknown = null) {
  return { type: 'Feature', properties, geometry };
}

export function buildGeoJson(features: unknown[], crsName?: string): string {
  const crs = crsName && { type: 'name', properties: { name: crsName } };
  return JSON.stringify({ type: 'FeatureCollection', crs, features }, null, 1);
}

export function buildKmlPolygon(coordinates = SQUARE.join(' '), innerBoundary = ''): string {
  const ring = `<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
  return `<Polygon>${innerBoundary}<outerBoundaryIs>${ring}</outerBoundaryIs></Polygon>`;
}

export function buildKml(...placemarkContents: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    ...placemarkContents.map((content) => `<Placemark>${content}</Placemark>`),
    '</Document></kml>',
  ].join('\n');
}

export function buildZip(entries: Record<string, FileContent>, level: 0 | 6 = 6): Buffer {
  const files = Object.entries(entries).map(([path, content]) => [path, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level, mtime: '2026-06-01' }));
}

export function buildPickedFile(content: FileContent, name = 'farm.dat'): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function importContent(content: FileContent, fileName?: string) {
  return importBoundaries(buildPickedFile(content, fileName));
}

export async function importNames(content: FileContent, fileName?: string): Promise<string[]> {
  return (await importContent(content, fileName)).shapes.map((shape) => shape.name);
}

export async function importPolygons(content: FileContent) {
  return (await importContent(content)).shapes.map((shape) => shape.polygon);
}
