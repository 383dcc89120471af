import fc from 'fast-check';

import { parseLocationText } from '../../src/domain/locationText';

const PERGAMINO = { lat: -33.8912, lon: -60.5736 };

function expectCoordinates(text: string, { lat, lon } = PERGAMINO): void {
  expect(parseLocationText(text)).toEqual({
    coordinates: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  });
}

describe('typed coordinates', () => {
  it.each([
    '-33.8912, -60.5736',
    '-33.8912,-60.5736',
    '-33.8912\t-60.5736',
    '-33.8912\r\n-60.5736',
    '-33,8912, -60,5736',
    '-33,8912,-60,5736',
    '-33,8912 -60,5736',
    '-33,8912; -60,5736',
    '-33.8912 / -60.5736',
    '\u221233.8912,\u00a0\u221260.5736',
    '\u202a–33.8912,\u202f–60.5736\u202c',
    '(-33.8912, -60.5736)',
    '[-33,8912; -60,5736]',
    '"-33.8912, -60.5736"',
    '-33.8912°, -60.5736°',
    '33.8912° S, 60.5736° W',
    'S33.8912 W60.5736',
    '33,8912s 60,5736o',
    '33.8912 Sur, 60.5736 Oeste',
    '-33.8912 S, -60.5736 W',
    'Latitud: -33,8912 Longitud: -60,5736',
  ])('parses the decimal degrees %j', (text) => expectCoordinates(text));

  it.each([
    `33°53'28.3"S 60°34'25.0"W`,
    `33°53'28.3"S60°34'25.0"W`,
    '33º53’28,3”S 60º34’25”O',
    '33° 53′ 28.3″ S, 60° 34′ 25″ W',
    `33°53'28.3''S 60°34'25''W`,
    `-33°53'28.3", -60°34'25"`,
    '33 53 28.3 S 60 34 25 W',
    `S 33° 53.472' W 060° 34.416'`,
    'S33 53,472 O60 34,416',
    '-33 53.472, -60 34.416',
  ])('parses the degrees and minutes %j', (text) => expectCoordinates(text));

  it.each(['60.5736 W 33.8912 S', 'lng=-60.5736, lat=-33.8912'])(
    'accepts the longitude first when it is marked, as in %j',
    (text) => expectCoordinates(text),
  );

  it('parses L as east', () => {
    expectCoordinates(`15°30'S 35°15'L`, { lat: -15.5, lon: 35.25 });
  });

  it('applies the sign of zero degrees to the minutes', () => {
    expectCoordinates(`-0°30', -0°15'`, { lat: -0.5, lon: -0.25 });
  });

  it('never parses two decimals as minutes', () => {
    expectCoordinates('12.30, 25.45', { lat: 12.3, lon: 25.45 });
  });

  it('accepts the limits of both ranges', () => {
    expectCoordinates('-90, 180', { lat: -90, lon: 180 });
  });

  it('returns the written value for any pair, decimal mark and separator', () => {
    const property = fc.property(
      fc.integer({ min: -9e6, max: 9e6 }),
      fc.integer({ min: -18e6, max: 18e6 }),
      fc.constantFrom('.', ','),
      fc.constantFrom(',', ', ', ' ', ';'),
      (scaledLat, scaledLon, decimalMark, separator) => {
        const coordinates = { lat: scaledLat / 1e5, lon: scaledLon / 1e5 };
        const text = [coordinates.lat, coordinates.lon]
          .map((degrees) => degrees.toFixed(5).replace('.', decimalMark))
          .join(separator);
        expect(parseLocationText(text)).toEqual({ coordinates });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('map links', () => {
  it.each([
    'https://maps.google.com/?q=-33.8912,-60.5736',
    'maps.google.com/maps?q=-33.8912%2C-60.5736&z=17&hl=es',
    'https://maps.google.com/maps?q=loc:-33.8912+-60.5736+(Lote+5)',
    'https://www.google.com/maps/search/?api=1&query=-33.8912%2C-60.5736',
    'https://www.google.com/maps/search/-33.8912,+-60.5736?entry=tts',
    'https://www.google.com.ar/maps/@-33.8912,-60.5736,1500m/data=!3m1!1e3',
    `https://www.google.com/maps/place/33%C2%B053'28.3%22S+60%C2%B034'25.0%22W`,
    'https://www.google.com/maps/dir/?api=1&destination=-33.8912,-60.5736',
    'https://maps.apple.com/?ll=-33.8912,-60.5736&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=-33.8912,-60.5736&name=100%',
    'https://www.openstreetmap.org/#map=15/-33.8912/-60.5736&layers=C',
    'https://waze.com/ul?ll=-33.8912%2C-60.5736&navigate=yes',
    'https://www.waze.com/live-map/directions?to=ll.-33.8912%2C-60.5736',
    'geo:-33.8912,-60.5736,70;u=35',
    'geo:0,0?q=-33.8912,-60.5736(Lote%205)',
  ])('parses %s', (link) => expectCoordinates(link));

  it.each([
    'https://www.google.com/maps/place/Silo/@-33.7,-60.4,12z/data=!4m5!8m2!3d-33.8912!4d-60.5736',
    'https://www.google.com/maps/place/-33.8912,-60.5736/@-33.7,-60.4,12z',
    'https://www.google.com/maps/dir//-33.8912,-60.5736/@-33.7,-60.4,12z',
    'https://maps.google.com/?ll=-33.7,-60.4&q=-33.8912,-60.5736',
    'https://www.openstreetmap.org/?mlon=-60.5736&mlat=-33.8912#map=9/-33.7/-60.4',
  ])('prefers the pin to the viewport in %s', (link) => expectCoordinates(link));
});

describe('pasted messages', () => {
  it.each([
    'Lote 5, 120 ha: https://maps.google.com/?q=-33.8912,-60.5736. Mañana 7:30',
    'Gate (https://maps.google.com/?q=-33.8912,-60.5736), then left',
    'Lote Norte: -33,8912, -60,5736',
    'Gate 2\n-33.8912, -60.5736\nBring 200 litres',
    'Lote 5\nLat: -33.8912\nLon: -60.5736',
    `33°53'28.3"S 60°34'25.0"W\n-33.891200, -60.573600\nhttps://maps.app.goo.gl/Ab12`,
  ])('finds the location in %j', (text) => expectCoordinates(text));
});

describe.each([
  ['empty', ['', ' \n\u00a0\u200e']],
  ['latitude_range', ['90.1, 10', '-122.3662, 37.8188', `91°00'N 10°00'E`, 'geo:95.5,10.5']],
  ['longitude_range', ['10, 180.1', 'https://maps.google.com/?q=10.5,-200.5']],
  [
    'ambiguous',
    [
      '33,60',
      '-33,8912',
      '45,7,8',
      '33.8912 S 60.5736',
      '33.8912, 60.5736 Oeste',
      '33.8912 S 60.5736 N',
      '-33.8912 N, 60.5736 E',
      'lat 60.5736 W lon 33.8912 S',
      '-33.8912, -60.5736\n-34.1000, -61.2000',
      'geo:-33.8912,-60.5736 or geo:-34.1,-61.2',
      'https://www.google.com/maps/dir/Rosario/Pergamino/@-33.4,-60.6,9z',
      'https://www.google.com/maps/place/Silo/@-33.7,-60.4,9z/data=!3d-33.1!4d-60.1!3d-33.9!4d-60.6',
    ],
  ],
  [
    'unrecognized',
    [
      'Pergamino',
      '-33.8912',
      '-60.5736,-33.8912,0',
      '45.5,7,8',
      '33.8912 - 60.5736',
      '- 33.8912, - 60.5736',
      `33°75'S 60°34'W`,
      `33.5°30'S 60°34'W`,
      '06 12 34 56',
      'Route 8, 22.5 km',
      'lon,lat\n-60.5736,-33.8912',
      'POINT(-60.5736 -33.8912)',
      '"coordinates": [-60.5736, -33.8912]',
      '33.8912, 60.5736 SW',
      '-33.8912, -6…',
      '20H 724381 6247112',
    ],
  ],
  [
    'link_without_coordinates',
    [
      'https://maps.app.goo.gl/Ab12',
      'https://www.google.com/maps?q=Ruta+8,+2700',
      'https://maps.google.com/?q=-33.8912,-6...',
      'https://www.google.com/maps/@-33.8912,-6…',
      'https://maps.apple.com/?q=silo&sll=-33.8912,-60.5736',
      'https://yandex.com/maps/?ll=-60.5736,-33.8912',
      'geo:0,0?q=Pergamino',
    ],
  ],
])('the error %s', (error, texts) => {
  it.each(texts)('is returned for %j', (text) => {
    expect(parseLocationText(text)).toEqual({ error });
  });
});
