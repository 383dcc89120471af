import { memo } from 'react';
import { Platform, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertToLatLng } from './geometry';
import type { Coordinates } from '../../domain/coordinates';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

const LEFT_ANCHOR = { x: 0, y: 0.5 };
/** The radius of a badge in assets/markers, plus a gap. */
const BADGE_CLEARANCE = 17;
const MAX_LABEL_WIDTH = 140;

interface LabelMarkerProps extends Coordinates {
  id: string;
  label: string;
  onPress(markerId: string): void;
}

/**
 * The map shows a snapshot of a marker's child view, so the label is a marker of its own: a verdict
 * change does not redraw it, and a new text or theme remounts it.
 */
export const LabelMarker = memo(function LabelMarker({
  id,
  lat,
  lon,
  label,
  onPress,
}: LabelMarkerProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Marker
      key={`${theme.name}:${label}`}
      coordinate={convertToLatLng({ lat, lon })}
      anchor={LEFT_ANCHOR}
      // Android stops tracking once the layout is stable; iOS would take a snapshot on every frame.
      tracksViewChanges={Platform.OS === 'android'}
      onPress={() => onPress(id)}
    >
      <View collapsable={false} style={styles.container}>
        <View style={styles.pill}>
          <Text numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
      </View>
    </Marker>
  );
});

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  container: { paddingLeft: BADGE_CLEARANCE },
  pill: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { ...textStyles.label, color: colors.text },
}));
