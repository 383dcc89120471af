import type { Feature } from 'geojson';

import type { Field } from '../../domain/field';
import { convertToGeoJson } from '../../domain/polygon';

type ExportedField = Pick<Field, 'name' | 'lat' | 'lon' | 'polygon'>;

function convertToFeature({ name, lat, lon, polygon }: ExportedField): Feature {
  return {
    type: 'Feature',
    properties: { name, forecastLat: lat, forecastLon: lon },
    geometry: polygon ? convertToGeoJson(polygon) : { type: 'Point', coordinates: [lon, lat] },
  };
}

export function formatFieldsAsGeoJson(fields: readonly ExportedField[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features: fields.map(convertToFeature) });
}
