import { kml } from '@tmcw/togeojson';
import { type Document, DOMParser, type Element } from '@xmldom/xmldom';

import { assertShapeCount } from './boundaryImportError';
import { castToRecord, type SourceFeature } from './sourceFeature';
import { mapInTimeSlices } from '../../core/tasks';

const SIGNATURE_PATTERN = /<(\w+:)?(?:kml|Placemark)[\s/>]/;
const SHAPE_TAG_PATTERN = /<(?:Polygon|Point)[\s>]/g;
const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?`;
const TUPLE_PATTERN = new RegExp(`^${NUMBER},${NUMBER}(?:,[^,]*)?$`, 'i');

/** Prefixes that exporters use without declaring them. */
const DEFAULT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

function listElements(document: Document, tagName: string): Element[] {
  return Array.from(document.getElementsByTagName(tagName));
}

/**
 * togeojson ends a tuple at any space, and drops what is not a number, which can turn a latitude
 * into a longitude. A list with an invalid tuple is therefore emptied, and its shape is skipped.
 */
function normalizeCoordinates(element: Element): void {
  const text = (element.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').trim();
  element.textContent = text.split(' ').every((tuple) => TUPLE_PATTERN.test(tuple)) ? text : '';
}

/** Null when `text` is not KML. */
export async function readKml(text: string): Promise<SourceFeature[] | null> {
  const signature = text.startsWith('<') && SIGNATURE_PATTERN.exec(text);
  if (!signature) return null;
  // togeojson matches tag names without a prefix.
  const [, prefix] = signature;
  const xml = prefix ? text.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : text;
  // Parsing cannot yield, so a file with too many shapes is refused before it.
  assertShapeCount(xml.match(SHAPE_TAG_PATTERN)?.length ?? 0);

  // Recoverable errors, such as an unescaped "&", are ignored. Fatal errors still throw.
  const parser = new DOMParser({ locator: false, xmlns: DEFAULT_NAMESPACES, onError: () => {} });
  const document = parser.parseFromString(xml, 'text/xml');
  // togeojson takes the first valid ring as the outer one, even when it is a hole.
  for (const hole of listElements(document, 'innerBoundaryIs')) hole.textContent = '';
  await mapInTimeSlices(listElements(document, 'coordinates'), normalizeCoordinates);

  return kml(document).features.map(({ geometry, properties }) => ({
    // This property marks the extent of an image overlay or a network link.
    geometry: properties?.['@geometry-type'] ? null : geometry,
    properties: castToRecord(properties),
    coordinateSystem: null,
  }));
}
