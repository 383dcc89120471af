import { DEVICE_LOCATION } from './fakes/device';
import type { Checkpoint, Field, Polygon, Vertex } from '../src/domain/field';
import { METHOD_IDS } from '../src/domain/methods';
import { findInteriorPoint } from '../src/domain/polygon';

const FIELD_SIZE_DEG = 0.007;
const SPIRAL_SPACING_DEG = 0.0105;
const GOLDEN_ANGLE = 2.39996;

// prettier-ignore
const OUTLINES: Polygon[] = [
  [[0.4, -0.6], [0.6, 0.5], [-0.5, 0.7], [-0.6, 0.2], [-0.2, 0.1], [-0.3, -0.5]],
  [[0.2, -0.6], [0.4, 0.5], [-0.2, 0.6], [-0.4, -0.5]],
  [[0.3, -0.6], [0.5, 0.4], [-0.4, 0.6], [-0.4, -0.4]],
];

const NAMED_FIELDS: Partial<Field>[] = [
  {
    name: 'North',
    methodId: 'drone_spray',
    conditions: { sensitiveDirections: ['E', 'SE'], rainfastHours: 2, jobHours: 3 },
  },
  {
    name: 'Creek',
    methodId: 'boom',
    profileId: 'tolerant',
    conditions: { labelLimits: { maxWindKmh: 19 }, jobHours: 4 },
  },
  {
    name: 'Ridge',
    methodId: 'boom',
    profileId: 'strict',
    conditions: { workingHours: 'daylight', jobHours: 8 },
  },
  { name: 'Orchard', methodId: 'mistblower', conditions: { jobHours: 2 } },
  { name: 'Pine stand', methodId: 'drone_mapping' },
  { name: 'Nursery', methodId: 'backpack', polygon: null },
  { name: 'Lower river flats beside the old railway', methodId: 'drone_spray' },
];

/** A spiral around the device, on which any number of positions stay apart. */
function getSpiralPosition(index: number): Vertex {
  const radiusDeg = SPIRAL_SPACING_DEG * Math.sqrt(index);
  const angle = index * GOLDEN_ANGLE + 0.3;
  return [
    DEVICE_LOCATION.lat + radiusDeg * Math.cos(angle),
    DEVICE_LOCATION.lon + radiusDeg * Math.sin(angle),
  ];
}

export function createSampleFields(fieldCount: number): Field[] {
  return Array.from({ length: fieldCount }, (_, index): Field => {
    const [lat, lon] = getSpiralPosition(index);
    const outline = OUTLINES[index % OUTLINES.length] ?? [];
    const polygon = outline.map(([y, x]): Vertex => [
      lat + y * FIELD_SIZE_DEG,
      lon + x * FIELD_SIZE_DEG,
    ]);
    return {
      id: `field-${index + 1}`,
      name: `Block ${index + 1}`,
      ...findInteriorPoint(polygon),
      polygon,
      methodId: METHOD_IDS[index % 2] ?? 'boom',
      profileId: 'standard',
      conditions: {},
      painted: true,
      inMorning: index < 3,
      createdAt: 0,
      ...NAMED_FIELDS[index],
    };
  });
}

export function createSampleCheckpoints(checkpointCount: number): Checkpoint[] {
  return Array.from({ length: checkpointCount }, (_, index) => {
    const [lat, lon] = getSpiralPosition(index + 1.4);
    return {
      id: `checkpoint-${index + 1}`,
      lat,
      lon,
      label: index === 0 ? 'Water tank' : null,
      createdAt: 0,
    };
  });
}
