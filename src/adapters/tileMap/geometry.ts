import type { LatLng, Region } from 'react-native-maps';

import type { MapRegion } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lonSpan,
  };
}
