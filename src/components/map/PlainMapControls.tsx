import { memo } from 'react';
import { View } from 'react-native';

import { getMetresPerPoint, type Viewport } from './projection';
import { useSetting } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const MAX_SCALE_BAR_WIDTH = 90;
const ZOOM_FACTOR = 2;

const LENGTH_UNITS = {
  mm: { small: { symbol: 'm', metres: 1 }, large: { symbol: 'km', metres: 1000 } },
  in: { small: { symbol: 'ft', metres: 0.3048 }, large: { symbol: 'mi', metres: 1609.344 } },
};

/** The largest of 1, 2 or 5 times a power of ten that is at most `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

interface PlainMapControlsProps {
  viewport: Viewport;
  bottom: number;
  onChange(viewport: Viewport): void;
}

/** The scale bar and the zoom buttons. */
export const PlainMapControls = memo(function PlainMapControls({
  viewport,
  bottom,
  onChange,
}: PlainMapControlsProps) {
  const styles = useStyles();
  const { t } = useI18n();
  const { small, large } = LENGTH_UNITS[useSetting('rainUnit')];
  const metresPerPoint = getMetresPerPoint(viewport);
  const maxMetres = MAX_SCALE_BAR_WIDTH * metresPerPoint;
  const unit = maxMetres >= large.metres ? large : small;
  const length = roundDownToStep(maxMetres / unit.metres);
  const zoomBy = (factor: number) => onChange({ ...viewport, scale: viewport.scale * factor });

  return (
    <View style={[styles.controls, { bottom: bottom + SPACING.sm }]}>
      <View style={styles.scale}>
        <Text variant="small">{`${length} ${unit.symbol}`}</Text>
        <View style={[styles.scaleBar, { width: (length * unit.metres) / metresPerPoint }]} />
      </View>
      <View style={layout.tightRow}>
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => zoomBy(ZOOM_FACTOR)} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  controls: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  scale: {
    padding: SPACING.xs,
    paddingTop: 0,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
