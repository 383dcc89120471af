import { DOMParser, type Element } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** The elements named `tagName`, or all of them for "*", in document order. */
export function readXmlElements(xmlPath: string, tagName: string): Element[] {
  const document = new DOMParser().parseFromString(readTextFile(xmlPath), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}
