import { memo, useState, type RefObject } from 'react';
import { View } from 'react-native';

import { MapTypeButton } from './BaseMap';
import type { MapSite } from './mapSites';
import { getRegionAround } from './projection';
import type { BaseMapHandle } from '../../core/baseMap';
import { findHourAt, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { METHODS } from '../../domain/methods';
import { useLocate } from '../../hooks/useLocate';
import { useToast } from '../../hooks/useToast';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { GAP, MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { FieldSelectorSheet } from '../fields/FieldSelectorSheet';
import { WindArrow } from '../forecast/WindArrow';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const FieldChip = memo(function FieldChip({ field }: { field: Field }) {
  const styles = useStyles();
  const { t } = useI18n();
  const [isSelecting, setIsSelecting] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('fields.switchField')}
        onPress={() => setIsSelecting(true)}
        style={[styles.chip, layout.shrink]}
      >
        <Text variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
          {field.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSelecting && (
        <FieldSelectorSheet activeField={field} onClose={() => setIsSelecting(false)} />
      )}
    </>
  );
});

export function WindChip({ forecast, time }: { forecast: EvaluatedForecast; time: number }) {
  const styles = useStyles();
  const { formatCellWithUnit, formatWind } = useI18n();
  const method = METHODS[forecast.rules.methodId];
  const hour = findHourAt(forecast, time)?.hour;
  if (!hour || hour[method.windMetric] === null) return null;
  return (
    <View accessible aria-label={formatWind(hour, method)} style={styles.chip}>
      <WindArrow dirDeg={hour.dirDeg} size={20} color="accent" />
      <Text variant="label">{formatCellWithUnit(method.windMetric, hour[method.windMetric])}</Text>
    </View>
  );
}

interface MapButtonsProps {
  mapRef: RefObject<BaseMapHandle | null>;
  sites: readonly MapSite[];
  /** Screen readers cannot reach the tile map's markers, so a button offers the checkpoints as actions. */
  onSelectSite(siteId: string): void;
}

export const MapButtons = memo(function MapButtons({
  mapRef,
  sites,
  onSelectSite,
}: MapButtonsProps) {
  const { t } = useI18n();
  const showToast = useToast();
  const { locateDevice, isLocating } = useLocate({
    onFound: (coordinates) => mapRef.current?.showRegion(getRegionAround([coordinates])),
    onFailure: ({ status }) => showToast(t(`location.${status}`)),
  });
  return (
    <View style={layout.tightStack}>
      <MapTypeButton />
      <IconButton
        icon="scan-outline"
        label={t('map.fitAll')}
        accessibilityActions={sites
          .filter(({ kind }) => kind === 'checkpoint')
          .map(({ id, name }) => ({ name: id, label: name }))}
        onAccessibilityAction={({ nativeEvent }) => onSelectSite(nativeEvent.actionName)}
        onPress={() => mapRef.current?.showRegion(getRegionAround(sites))}
      />
      <IconButton
        icon="locate-outline"
        label={t('location.useMine')}
        isBusy={isLocating}
        onPress={locateDevice}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ colors, elevation }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: GAP + 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    ...elevation,
  },
}));
