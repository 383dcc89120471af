import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { BaseMap, MapTypeButton } from './BaseMap';
import { FILL_ALPHA } from './mapSites';
import { getRegionAround, listVertices } from './projection';
import { useOverlayPalette } from './useOverlayPalette';
import type { BaseMapHandle, MapMarker, MapRegion } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';
import type { Vertex } from '../../domain/field';
import type { LocationInput } from '../../hooks/useLocationInput';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { GAP, RADIUS } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';

interface LocationMapProps {
  input: LocationInput;
  initialRegion: MapRegion;
  vertices?: Vertex[];
  /** When set, taps add vertices instead of moving the pin, and vertices can be dragged. */
  onVerticesChange?(vertices: Vertex[]): void;
}

const NO_PADDING = { top: 0, bottom: 0 };

/** The map on which a field's pin is placed and its boundary is drawn. */
export function LocationMap({
  input,
  initialRegion,
  vertices = [],
  onVerticesChange,
}: LocationMapProps) {
  const styles = useStyles();
  const { t } = useI18n();
  const { accent } = useOverlayPalette();
  const mapRef = useRef<BaseMapHandle>(null);
  const { pin, mapTarget } = input;

  useEffect(() => {
    if (mapTarget) mapRef.current?.showRegion(getRegionAround([mapTarget]));
  }, [mapTarget]);

  const pinMarkers: MapMarker[] = pin
    ? [
        {
          id: 'pin',
          lat: pin.lat,
          lon: pin.lon,
          icon: 'point',
          label: null,
          accessibilityLabel: t('location.pin'),
        },
      ]
    : [];
  const vertexMarkers = listVertices(vertices).map((vertex, index): MapMarker => ({
    ...vertex,
    id: String(index),
    icon: 'vertex',
    label: null,
    accessibilityLabel: t('location.corner', { number: index + 1 }),
  }));
  const boundary = {
    id: 'boundary',
    polygon: vertices,
    fillColor: accent + FILL_ALPHA,
    strokeColor: accent,
    strokeWidth: 3,
  };

  function handlePress(point: Coordinates) {
    Keyboard.dismiss();
    if (onVerticesChange) onVerticesChange([...vertices, [point.lat, point.lon]]);
    else input.placePin(point);
  }

  return (
    <View style={styles.frame}>
      <BaseMap
        ref={mapRef}
        initialRegion={mapTarget ? getRegionAround([mapTarget]) : initialRegion}
        padding={NO_PADDING}
        polygons={vertices.length >= 3 ? [boundary] : []}
        markers={onVerticesChange && vertices.length > 0 ? vertexMarkers : pinMarkers}
        onPress={handlePress}
        onMarkerMove={(markerId, { lat, lon }) =>
          onVerticesChange?.(vertices.toSpliced(Number(markerId), 1, [lat, lon]))
        }
      />
      <View style={[layout.tightRow, styles.buttons]}>
        <MapTypeButton />
        <IconButton
          icon="locate-outline"
          label={t('location.useMine')}
          isBusy={input.isLocating}
          onPress={input.locateDevice}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ outline }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.lg, ...outline },
  buttons: { position: 'absolute', top: GAP, right: GAP },
}));
