import {
  buildKml,
  buildKmlPolygon,
  buildSquare,
  importContent,
  importNames,
  importPolygons,
  SQUARE,
  SQUARE_POLYGON,
} from '../../support/boundaryFixtures';

const KML = buildKml(`<name>Peña</name>${buildKmlPolygon()}`);
const POINT = '<Point><coordinates>-60.5,-33.8,0</coordinates></Point>';

it.each([
  ['a byte-order mark', `\ufeff${KML}`],
  ['CRLF line endings', KML.replaceAll('\n', '\r\n')],
  ['blank lines before the declaration', `\n\n${KML}`],
  ['UTF-16', Buffer.from(`\ufeff${KML}`, 'utf16le')],
  ['declared Latin-1', Buffer.from(KML.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['prefixed tags', KML.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml')],
  ['an undeclared prefix', KML.replace('<Document', '<Document xsi:schemaLocation="a b"')],
  ['an unescaped ampersand', KML.replace('<name>', '<description>R&D; a & b</description><name>')],
  ['spaces after commas', KML.replaceAll(',', ', ')],
])('reads a document with %s', async (_, content) => {
  expect((await importContent(content)).shapes).toMatchObject([
    { name: 'Peña', polygon: SQUARE_POLYGON },
  ]);
});

it('returns each member of a MultiGeometry', async () => {
  const placemark = `<name>Lote</name><MultiGeometry>${POINT}${buildKmlPolygon()}</MultiGeometry>`;
  expect(await importNames(buildKml(placemark))).toEqual(['Lote (1)', 'Lote (2)']);
});

it.each([
  '<Data name="Nombre"><value>Bajo</value></Data>',
  '<SchemaData><SimpleData name="FIELD_NAME">Bajo</SimpleData></SchemaData>',
])('takes the name from the extended data %s', async (data) => {
  expect(await importNames(buildKml(`<ExtendedData>${data}</ExtendedData>${POINT}`))).toEqual([
    'Bajo',
  ]);
});

it('drops a hole that precedes the outer ring', async () => {
  const coordinates = `<coordinates>${buildSquare(-60.578, -33.898, 0.002).join(' ')}</coordinates>`;
  const hole = `<innerBoundaryIs><LinearRing>${coordinates}</LinearRing></innerBoundaryIs>`;
  const kml = buildKml(buildKmlPolygon(SQUARE.join(' '), hole));
  expect(await importPolygons(kml)).toEqual([SQUARE_POLYGON]);
});

it.each(['-60,57,-33,89', '\u221260.57,-33.89,0', '-60.5x7,-33.89', ''])(
  'skips a shape with the invalid tuple %j',
  async (tuple) => {
    const kml = buildKml(POINT, `<Point><coordinates>${tuple}</coordinates></Point>`);
    expect(await importContent(kml)).toMatchObject({ shapes: [{ lat: -33.8 }], skippedCount: 1 });
  },
);

it('skips an image overlay', async () => {
  const box = '<north>1.1</north><south>1</south><east>2.1</east><west>2</west>';
  const overlay = `<GroundOverlay><LatLonBox>${box}</LatLonBox></GroundOverlay>`;
  expect(await importNames(KML.replace('<Document>', `<Document>${overlay}`))).toEqual(['Peña']);
});

it('rejects a document that ends after a whole placemark with damaged', async () => {
  await expect(importContent(KML.replace('</Document></kml>', ''))).rejects.toMatchObject({
    code: 'damaged',
  });
});

it('reports the shape count of a document over the limit', async () => {
  await expect(importContent(buildKml(...Array(501).fill(POINT)))).rejects.toMatchObject({
    code: 'too_many_shapes',
    shapeCount: 501,
  });
});
