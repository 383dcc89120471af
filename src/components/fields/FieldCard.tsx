import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldThumbnail } from './FieldThumbnail';
import {
  findHourAt,
  getColorAt,
  listColors,
  type EvaluatedForecast,
} from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { computeHectares } from '../../domain/polygon';
import { HOUR_MS } from '../../domain/time';
import { listReasons } from '../../domain/verdict';
import { useFieldForecast } from '../../hooks/useForecast';
import { useOutlook } from '../../hooks/useOutlook';
import { useStaleNote } from '../../hooks/useStaleNote';
import { useCurrentTime, useProfile, useStatus } from '../../hooks/useStores';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, joinParts } from '../../i18n/valueFormat';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { HourStrip } from '../forecast/HourStrip';
import { SelectableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VerdictBadge } from '../ui/VerdictBadge';

const STRIP_DURATION_MS = 48 * HOUR_MS;
const STRIP_HEIGHT = 18;

interface FieldCardProps {
  field: Field;
  isActive: boolean;
  onPress(field: Field): void;
  onOpenMenu(field: Field): void;
}

function FieldOutlook({ forecast }: { forecast: EvaluatedForecast }) {
  const { t, formatReasons } = useI18n();
  const now = useCurrentTime();
  const color = getColorAt(forecast, now);
  const reasons = listReasons(findHourAt(forecast, now)?.verdict.breaches ?? []);
  const text = joinParts(
    capitalizeText(formatReasons(reasons.slice(0, 1))) || t(`verdict.${color}`),
    useOutlook(forecast),
    useZoneSuffix(forecast.zone),
    useStaleNote(forecast),
  );
  return (
    <>
      <HourStrip
        colors={listColors(forecast, { start: now, end: now + STRIP_DURATION_MS })}
        height={STRIP_HEIGHT}
      />
      <View style={layout.tightRow}>
        <VerdictBadge color={color} size={20} />
        <Text variant="label" aria-label={`${t(`verdict.${color}`)}, ${text}`} style={layout.fill}>
          {text}
        </Text>
      </View>
    </>
  );
}

function MissingOutlook({ isReadingCache }: { isReadingCache: boolean }) {
  const { t } = useI18n();
  const isLoading = useStatus('isRefreshing') || isReadingCache;
  return (
    <>
      <Skeleton height={STRIP_HEIGHT} />
      <Text color="textSubtle">{t(isLoading ? 'status.loading' : 'fields.noForecast')}</Text>
    </>
  );
}

export const FieldCard = memo(function FieldCard({
  field,
  isActive,
  onPress,
  onOpenMenu,
}: FieldCardProps) {
  const { t, formatProfile, formatArea } = useI18n();
  const forecast = useFieldForecast(field);
  const color = getColorAt(forecast ?? null, useCurrentTime());
  const details = joinParts(
    t(`methods.${field.methodId}.name`),
    formatProfile(useProfile(field.profileId)),
    field.polygon && formatArea(computeHectares(field.polygon)),
  );

  // The menu button is a sibling of the card, because a screen reader cannot reach a nested button.
  return (
    <View>
      <SelectableCard
        isSelected={isActive}
        onPress={() => onPress(field)}
        style={layout.tightStack}
      >
        <View style={[layout.row, styles.heading]}>
          <FieldThumbnail polygon={field.polygon} tone={color} />
          <View style={layout.fill}>
            <View style={layout.tightRow}>
              <Text variant="heading" numberOfLines={2} style={layout.shrink}>
                {field.name}
              </Text>
              {isActive && <Pill label={t('fields.active')} />}
            </View>
            <Text variant="caption" color="textSubtle">
              {details}
            </Text>
          </View>
        </View>
        {forecast ? (
          <FieldOutlook forecast={forecast} />
        ) : (
          <MissingOutlook isReadingCache={forecast === undefined} />
        )}
      </SelectableCard>
      <Touchable
        aria-label={t('fields.menu', { name: field.name })}
        onPress={() => onOpenMenu(field)}
        style={[layout.center, styles.menu]}
      >
        <Icon name="ellipsis-horizontal" color="textSubtle" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingRight: SPACING.xl },
  menu: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
