import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MapSite } from './mapSites';
import { SiteActions } from './SiteActions';
import { findHourAt, getHourStart, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import { METHODS } from '../../domain/methods';
import { getApplicableConditions } from '../../domain/rules';
import { listReasons } from '../../domain/verdict';
import { useFieldForecast } from '../../hooks/useForecast';
import { usePointRefresh } from '../../hooks/usePointRefresh';
import { useStaleNote } from '../../hooks/useStaleNote';
import { useCurrentTime, useStatus } from '../../hooks/useStores';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, joinParts } from '../../i18n/valueFormat';
import { useTheme } from '../../theme/ThemeContext';
import { GAP, SPACING, VERDICT_TOKENS } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VerdictBadge } from '../ui/VerdictBadge';

interface SitePopoverProps {
  site: MapSite;
  time: number;
  onClose(): void;
}

function SiteVerdict({ forecast, time }: { forecast: EvaluatedForecast; time: number }) {
  const { t, formatWind, formatReasons, formatDayTime } = useI18n();
  const hourText = formatDayTime(getHourStart(forecast, time), forecast.zone, useCurrentTime());
  const staleNote = useStaleNote(forecast);
  const evaluatedHour = findHourAt(forecast, time);
  const color = evaluatedHour?.verdict.color ?? 'grey';
  const reasons = listReasons(evaluatedHour?.verdict.breaches ?? []);
  const method = METHODS[forecast.rules.methodId];
  const directions = getApplicableConditions(forecast.rules).sensitiveDirections ?? [];
  return (
    <>
      <View style={layout.tightRow}>
        <VerdictBadge color={color} />
        <Text variant="heading">{t(`verdict.${color}`)}</Text>
      </View>
      {reasons.length > 0 && (
        <Text variant="captionStrong" color={VERDICT_TOKENS[color].text}>
          {capitalizeText(formatReasons(reasons))}
        </Text>
      )}
      {evaluatedHour && color !== 'grey' && (
        <Text variant="captionStrong">{formatWind(evaluatedHour.hour, method)}</Text>
      )}
      {directions.length > 0 && (
        <Text variant="caption" color="accent">
          {t('map.sensitiveSides', {
            directions: directions.map((direction) => t(`compass.short.${direction}`)).join(', '),
          })}
        </Text>
      )}
      <Text variant="caption" color="textSubtle">
        {joinParts(
          t(`methods.${forecast.rules.methodId}.name`),
          hourText,
          useZoneSuffix(forecast.zone),
        )}
      </Text>
      {staleNote && (
        <Text variant="caption" color="amberText">
          {capitalizeText(staleNote)}
        </Text>
      )}
    </>
  );
}

/** Reads the cache by the site's own pointKey, so a late answer for another point cannot show. */
function SiteWeather({ site, time }: Omit<SitePopoverProps, 'onClose'>) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isOnline = useStatus('isOnline');
  const forecast = useFieldForecast(site);
  const haveFieldsFailed = useStatus('hasRefreshFailed');
  // A field is fetched only by the refresh that also plans its alerts.
  const { hasFailed, retryRefresh } = usePointRefresh(site.kind === 'field' ? [] : [site]);

  if (forecast) return <SiteVerdict forecast={forecast} time={time} />;
  if (forecast === null && !isOnline)
    return <Text variant="bodyStrong">{t('map.noDataOffline')}</Text>;
  if (hasFailed || (site.kind === 'field' && haveFieldsFailed)) {
    return (
      <View style={layout.spreadRow}>
        <Text variant="label" style={layout.shrink}>
          {t('status.failedTitle')}
        </Text>
        {hasFailed && <Button variant="link" label={t('common.retry')} onPress={retryRefresh} />}
      </View>
    );
  }
  return (
    <View style={layout.tightRow}>
      <ActivityIndicator color={colors.accent} />
      <Text color="textSubtle">{t('status.loading')}</Text>
    </View>
  );
}

export function SitePopover({ site, time, onClose }: SitePopoverProps) {
  const { t } = useI18n();
  return (
    <Card testID="map-popover" role="dialog" aria-label={site.name} style={styles.card}>
      <View style={layout.spreadRow}>
        <Text variant="captionStrong" color="textSubtle" numberOfLines={1} style={layout.shrink}>
          {site.name}
        </Text>
        <Touchable aria-label={t('common.close')} hitSlop={GAP} onPress={onClose}>
          <Icon name="close" size={20} color="textSubtle" />
        </Touchable>
      </View>
      <SiteWeather site={site} time={time} />
      <SiteActions key={site.id} site={site} time={time} onClose={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: GAP, paddingBottom: 0 },
});
