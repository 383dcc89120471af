import type { MapStyleElement } from 'react-native-maps';

import { PALETTES } from '../../theme/palettes';

const { background, surface, border, textSubtle } = PALETTES.dark;
const DARK_ROAD_COLOR = '#3D5248';
const DARK_WATER_COLOR = '#0C1F29';

/** Hides Google's colored place icons, which resemble verdict badges. */
export const DEFAULT_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...DEFAULT_MAP_STYLE,
  { elementType: 'geometry', stylers: [{ color: surface }] },
  { elementType: 'geometry.stroke', stylers: [{ color: border }] },
  { elementType: 'labels.text.fill', stylers: [{ color: textSubtle }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: background }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: DARK_ROAD_COLOR }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: DARK_WATER_COLOR }] },
];
