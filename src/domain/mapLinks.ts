import { type CoordinatePairResult, isRecognized, parseCoordinatePair } from './coordinatePair';

/** A URL with or without its scheme, or a geo: URI. */
export const LINK_PATTERN = /\b(?:https?:\/\/|geo:|(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,6}[/?])\S+/gi;

/** Other sites use the same parameter names with the longitude first. */
const MAP_SITE_PATTERN =
  /^(?:geo:|(?:https?:\/\/)?(?:[\w-]+\.)*(?:google(?:\.[a-z]{2,3}){1,2}|maps\.apple(?:\.com)?|openstreetmap\.org|osm\.org|waze\.com)[/?#])/i;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const GOOGLE_PIN_PATTERN = new RegExp(`!3d${NUMBER}!4d${NUMBER}(?=[!?&/#]|$)`, 'g');
const ROUTE_PATTERN = /\/(?:dir|directions)[/?]/;

// Each pattern captures either the text of a pair, or the latitude and then the longitude.
const PIN_PATTERNS = [
  /[?&](?:q|query)=(?:loc:|[^&#@]*@)?([^&#(]+)/,
  /[?&](?:coordinate|destination|daddr)=([^&#(]+)/,
  /[?&]to=ll\.([^&#]+)/,
  /\/maps\/(?:place|search|dir\/)\/([^/?#]+)(?:\/@|\/data=|\/?(?:[?#]|$))/,
  /^(?=.*[?&]mlat=([^&#]+))(?=.*[?&]mlon=([^&#]+))/,
];
const VIEWPORT_PATTERNS = [
  /[?&](?:ll|latlng|center)=([^&#]+)/,
  new RegExp(`/@${NUMBER},${NUMBER}(?:[,/?]|$)`),
  new RegExp(`[#&]map=[\\d.]+/${NUMBER}/${NUMBER}(?:&|$)`),
  // geo:0,0 stands for no position, in a URI that searches for an address.
  new RegExp(`^geo:(?![0.]+,[0.]+(?:\\?|$))${NUMBER},${NUMBER}(?:[,;?]|$)`, 'i'),
];

function decodeLink(link: string): string {
  // One period ends a sentence. An ellipsis marks a truncated number, and stays to invalidate it.
  const trimmedLink = link.replace(/[)\]>"”»]?[.,;!?]?$/, '').replace(/\.\.$/, '…');
  const spacedLink = trimmedLink.replaceAll('&amp;', '&').replaceAll('+', ' ');
  try {
    return decodeURIComponent(spacedLink);
  } catch {
    return spacedLink;
  }
}

function parseMatch(match: RegExpMatchArray): CoordinatePairResult {
  // In a link, a comma between two integers is never a decimal mark.
  const pairText = match.slice(1).join(', ');
  return parseCoordinatePair(pairText.replace(/^(-?\d+),(\d+)$/, '$1, $2'));
}

function findFirstPair(link: string, patterns: readonly RegExp[]): CoordinatePairResult | null {
  const results = patterns
    .map((pattern) => pattern.exec(link))
    .filter((match) => match !== null)
    .map(parseMatch);
  return results.find(isRecognized) ?? null;
}

/** The link's pin, or else the center of its viewport. Null when it has neither. */
export function parseMapLink(encodedLink: string): CoordinatePairResult | null {
  if (!MAP_SITE_PATTERN.test(encodedLink)) return null;
  const link = decodeLink(encodedLink);
  const [googlePin, ...otherGooglePins] = [...link.matchAll(GOOGLE_PIN_PATTERN)];
  const hasSeveralPins = otherGooglePins.some((pin) => pin[0] !== googlePin?.[0]);
  const hasSeveralLocations = hasSeveralPins || ROUTE_PATTERN.test(link);
  if (googlePin && !hasSeveralLocations) return parseMatch(googlePin);

  const pin = findFirstPair(link, PIN_PATTERNS);
  if (pin) return pin;
  const viewport = findFirstPair(link, VIEWPORT_PATTERNS);
  return hasSeveralLocations && (viewport || googlePin) ? { error: 'ambiguous' } : viewport;
}
