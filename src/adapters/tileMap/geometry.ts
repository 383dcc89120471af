import type { LatLng, Region } from 'react-native-maps';

import type { MapRegion } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}
