import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { PlainMap } from '../../src/components/map/PlainMap';
import type { MapBackgroundProps } from '../../src/components/map/PlainMapCanvas';
import type { BaseMapProps } from '../../src/core/baseMap';
import { useTheme } from '../../src/theme/ThemeContext';

const PARCEL_SIZE = 80;
const ROAD_INTERVAL = 4;

const STYLES = {
  light: { crops: ['#DDE7D1', '#E7EAD5', '#D5E1CA', '#ECEAD9'], road: '#FFFFFF' },
  dark: { crops: ['#1B2A22', '#202F25', '#18261F', '#243127'], road: '#3A4C42' },
  satellite: { crops: ['#4F6B3A', '#7B7A48', '#3F5C35', '#8A7B55'], road: '#B8AD91' },
};

const ParcelBackground = memo(function ParcelBackground({
  viewport,
  mapType,
  width,
  height,
}: MapBackgroundProps) {
  const themeStyle = useTheme().name === 'dark' ? STYLES.dark : STYLES.light;
  const { crops, road } = mapType === 'satellite' ? STYLES.satellite : themeStyle;
  const size = 2 ** Math.round(Math.log2(PARCEL_SIZE / viewport.scale)) * viewport.scale;

  function listCells(center: number, length: number) {
    const firstIndex = Math.floor((center * viewport.scale - length / 2) / size);
    return Array.from({ length: Math.ceil(length / size) + 1 }, (_, offset) => {
      const index = firstIndex + offset;
      return { index, position: index * size - center * viewport.scale };
    });
  }

  const columns = listCells(viewport.x, width);
  const rows = listCells(viewport.y, height);
  const parcels = columns.flatMap((column) =>
    rows.map((row) => ({
      cropIndex:
        Math.floor(Math.abs(Math.sin(column.index * 12.9 + row.index * 78.2) * 999)) % crops.length,
      path: `M${column.position} ${row.position}h${size}v${size}h${-size}z`,
    })),
  );
  const roads = [
    ...columns
      .filter(({ index }) => index % ROAD_INTERVAL === 0)
      .map(({ position }) => `M${position} ${-height / 2}v${height}`),
    ...rows
      .filter(({ index }) => index % ROAD_INTERVAL === 0)
      .map(({ position }) => `M${-width / 2} ${position}h${width}`),
  ];

  return (
    <G>
      {crops.map((color, cropIndex) => (
        <Path
          key={color}
          d={parcels.map((parcel) => (parcel.cropIndex === cropIndex ? parcel.path : '')).join('')}
          fill={color}
          stroke={road}
          strokeOpacity={0.4}
        />
      ))}
      <Path d={roads.join('')} stroke={road} strokeWidth={5} />
    </G>
  );
});

/** Stands in for map tiles: the app's plain map over drawn parcels. */
export function ParcelMap(props: BaseMapProps) {
  return <PlainMap {...props} Background={ParcelBackground} />;
}
