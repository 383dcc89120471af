// Every datum here is within 2 m of WGS 84, so none needs a datum shift.

const GEOGRAPHIC = '+proj=longlat +datum=WGS84';

/** WGS 84, ETRS89, RGF93, SIRGAS 2000, POSGAR 2007, NAD83, NAD83(CSRS), GDA94 and GDA2020. */
const GEOGRAPHIC_CODES = [4326, 4979, 4258, 4171, 4674, 5340, 4269, 4617, 4283, 7844];

const UTM_CODE_RANGES = [
  { firstCode: 32601, firstZone: 1, lastZone: 60, isSouth: false }, // WGS 84
  { firstCode: 32701, firstZone: 1, lastZone: 60, isSouth: true }, // WGS 84
  { firstCode: 25828, firstZone: 28, lastZone: 38, isSouth: false }, // ETRS89
  { firstCode: 31965, firstZone: 11, lastZone: 22, isSouth: false }, // SIRGAS 2000
  { firstCode: 31977, firstZone: 17, lastZone: 25, isSouth: true }, // SIRGAS 2000
  { firstCode: 26901, firstZone: 1, lastZone: 23, isSouth: false }, // NAD83
  { firstCode: 28348, firstZone: 48, lastZone: 58, isSouth: true }, // GDA94
  { firstCode: 7846, firstZone: 46, lastZone: 59, isSouth: true }, // GDA2020
];

const PROJECTED_DEFINITIONS: Record<number, string | undefined> = {
  2154: '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80',
};

/** Matches "EPSG:2154", "urn:ogc:def:crs:EPSG:6.6:2154" and ".../def/crs/EPSG/0/2154". */
const EPSG_NAME_PATTERN = /EPSG(?:[:/][\d.]*)?[:/](\d+)$/i;

function findUtmDefinition(code: number): string | undefined {
  for (const { firstCode, firstZone, lastZone, isSouth } of UTM_CODE_RANGES) {
    const zone = firstZone + code - firstCode;
    if (zone >= firstZone && zone <= lastZone) {
      return `+proj=utm +zone=${zone} +datum=WGS84${isSouth ? ' +south' : ''}`;
    }
  }
  return undefined;
}

/** Converts the name of a coordinate system to input for proj4. WKT is returned unchanged. */
export function resolveDefinition(coordinateSystem: string): string {
  if (/CRS:?84$/i.test(coordinateSystem)) return GEOGRAPHIC;
  const match = EPSG_NAME_PATTERN.exec(coordinateSystem);
  if (!match) return coordinateSystem;
  const code = Number(match[1]);
  if (GEOGRAPHIC_CODES.includes(code)) return GEOGRAPHIC;
  // proj4 defines Web Mercator and its aliases itself.
  return PROJECTED_DEFINITIONS[code] ?? findUtmDefinition(code) ?? `EPSG:${code}`;
}
