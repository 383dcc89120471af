import type { Ref } from 'react';

import type { Coordinates } from '../domain/coordinates';
import type { Polygon } from '../domain/field';
import type { MapType } from '../domain/settings';
import type { VerdictColor } from '../domain/verdict';

/** The visible area: its centre and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lonSpan: number;
}

export interface MapPolygon {
  id: string;
  polygon: Polygon;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** A verdict's badge, an unjudged position, or a boundary vertex that can be dragged. */
export type MarkerIcon = VerdictColor | 'point' | 'vertex';

export interface MapMarker extends Coordinates {
  id: string;
  icon: MarkerIcon;
  label: string | null;
  accessibilityLabel: string;
}

export interface BaseMapHandle {
  showRegion(region: MapRegion): void;
}

export interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  initialRegion: MapRegion;
  mapType: MapType;
  /** The heights that controls cover. A region is fitted between them. */
  padding: { top: number; bottom: number };
  polygons: readonly MapPolygon[];
  markers: readonly MapMarker[];
  onReady(): void;
  onPress(coordinates: Coordinates): void;
  onLongPress?(coordinates: Coordinates): void;
  onMarkerPress?(markerId: string): void;
  /** Fires when a `vertex` marker is dropped. */
  onMarkerMove?(markerId: string, coordinates: Coordinates): void;
}
