import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseMap } from './BaseMap';
import { createPointSite, createSiteMarker, listSitePolygons, type MapSite } from './mapSites';
import { FieldChip, MapButtons, WindChip } from './MapToolbar';
import { getRegionAround } from './projection';
import { SitePopover } from './SitePopover';
import { TimeLapseCard } from './TimeLapseCard';
import { useAddCheckpoint } from './useAddCheckpoint';
import type { MapSites } from './useMapSites';
import { useOverlayPalette } from './useOverlayPalette';
import type { BaseMapHandle } from '../../core/baseMap';
import type { Coordinates } from '../../domain/coordinates';
import { getColorAt, getHourStart, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { isInsidePolygon } from '../../domain/polygon';
import { HOUR_MS } from '../../domain/time';
import { useCurrentTime, useStatus, useTierLimits } from '../../hooks/useStores';
import { useTimeLapse } from '../../hooks/useTimeLapse';
import { useI18n } from '../../i18n/I18nContext';
import { formatCoordinates } from '../../i18n/valueFormat';
import { useTheme } from '../../theme/ThemeContext';
import { GAP, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { OldestForecastBanner } from '../forecast/ForecastBanner';
import { layout } from '../ui/layout';

interface TimeLapseMapProps extends MapSites {
  activeField: Field;
  activeForecast: EvaluatedForecast | null;
}

/** The usual height of the time-lapse card with its margin. */
const CARD_CLEARANCE = 164;
/** The active field opens with this multiple of its own extent around it. */
const SURROUNDINGS_FACTOR = 2.2;

function getSurroundingRegion(field: Field) {
  const region = getRegionAround([field]);
  return {
    ...region,
    latSpan: region.latSpan * SURROUNDINGS_FACTOR,
    lonSpan: region.lonSpan * SURROUNDINGS_FACTOR,
  };
}

export const TimeLapseMap = memo(function TimeLapseMap({
  activeField,
  activeForecast,
  sites,
  sensitiveArcs,
  forecasts,
  checkpointRefresh,
}: TimeLapseMapProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const overlayPalette = useOverlayPalette();
  const statusBarHeight = useSafeAreaInsets().top;
  const top = statusBarHeight + SPACING.sm;
  const deviceZone = useStatus('deviceZone');
  const timeLapse = useTimeLapse(useTierLimits().mapHours);
  const addCheckpoint = useAddCheckpoint();
  const mapRef = useRef<BaseMapHandle>(null);
  /** The id of a field or checkpoint, or a tapped point. */
  const [selection, setSelection] = useState<string | Coordinates | null>(null);

  useEffect(() => mapRef.current?.showRegion(getSurroundingRegion(activeField)), [activeField]);

  const now = useCurrentTime();
  const startTime = getHourStart(activeForecast ?? { startTime: 0 }, now);
  // For a site whose hours start on the half hour, `startTime` can be in an hour that has ended.
  const time = now + timeLapse.hourOffset * HOUR_MS;
  const getSiteColor = (site: MapSite) => getColorAt(forecasts.get(site) ?? null, time);
  const fieldSites = sites.filter((site) => site.kind === 'field');
  const greenCount = fieldSites.filter((site) => getSiteColor(site) === 'green').length;
  const summary =
    fieldSites.length === 1
      ? t(`verdict.${getColorAt(activeForecast, time)}`)
      : t('map.suitableFields', { count: greenCount, total: fieldSites.length });

  const pointSite =
    selection &&
    typeof selection === 'object' &&
    createPointSite(selection, activeField, formatCoordinates(selection));
  const selectedSite = pointSite || sites.find((site) => site.id === selection);

  function handlePress(point: Coordinates) {
    setSelection(
      sites.find(({ polygon }) => polygon && isInsidePolygon(point, polygon))?.id ?? point,
    );
  }

  return (
    <View style={layout.fill}>
      <BaseMap
        ref={mapRef}
        initialRegion={getSurroundingRegion(activeField)}
        padding={{ top: top + MIN_TOUCH_SIZE, bottom: CARD_CLEARANCE }}
        polygons={[
          ...sites.flatMap((site) => listSitePolygons(site, getSiteColor(site), overlayPalette)),
          ...sensitiveArcs,
        ]}
        markers={(pointSite ? [...sites, pointSite] : sites).map((site) =>
          createSiteMarker(site, getSiteColor(site), t),
        )}
        onPress={handlePress}
        onLongPress={addCheckpoint}
        onMarkerPress={setSelection}
      />
      <View
        style={[
          styles.statusBarScrim,
          { height: statusBarHeight, backgroundColor: colors.background },
        ]}
      />
      <View style={[styles.topOverlay, { top }]}>
        <View style={[layout.fill, layout.tightStack, styles.passThrough]}>
          <View style={[layout.tightRow, styles.passThrough]}>
            <FieldChip field={activeField} />
            {activeForecast && <WindChip forecast={activeForecast} time={time} />}
          </View>
          <OldestForecastBanner forecasts={forecasts} pointRefresh={checkpointRefresh} />
          {selectedSite && (
            <SitePopover site={selectedSite} time={time} onClose={() => setSelection(null)} />
          )}
        </View>
        <MapButtons mapRef={mapRef} sites={sites} onSelectSite={setSelection} />
      </View>
      <View style={styles.bottomOverlay}>
        <TimeLapseCard
          forecast={activeForecast}
          zone={activeForecast?.zone ?? deviceZone}
          startTime={startTime}
          timeLapse={timeLapse}
          summary={summary}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', left: 0, right: 0, opacity: 0.75 },
  topOverlay: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  bottomOverlay: { position: 'absolute', left: GAP, right: GAP, bottom: GAP },
});
