import { memo, useCallback, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import { FieldHeader } from '../components/fields/FieldHeader';
import { NoFieldsScreen } from '../components/fields/NoFieldsScreen';
import { DayForecast } from '../components/forecast/DayForecast';
import { DayStrip } from '../components/forecast/DayStrip';
import { ForecastSkeleton } from '../components/forecast/ForecastSkeleton';
import { MissingForecast } from '../components/forecast/MissingForecast';
import { PullToRefresh } from '../components/forecast/PullToRefresh';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import type { TabScreenProps } from '../core/routes';
import type { EvaluatedForecast } from '../domain/evaluatedForecast';
import type { Field } from '../domain/field';
import { getLocalDay, resolveLocalTime } from '../domain/localTime';
import { useDaySelection } from '../hooks/useDaySelection';
import { useFieldForecast } from '../hooks/useForecast';
import { useDeferredActiveField, useCurrentTime } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';

type ForecastScreenProps = TabScreenProps<'Forecast'>;

function LoadedForecast({
  field,
  forecast,
  route,
  navigation,
}: ForecastScreenProps & { field: Field; forecast: EvaluatedForecast }) {
  const { t } = useI18n();
  const now = useCurrentTime();
  const { zone } = forecast;
  const today = getLocalDay(now, zone);

  // Noon stays on the same date when the user switches to a field in another zone.
  const setRequestedDay = useCallback(
    (day: number) =>
      navigation.setParams({
        time: resolveLocalTime({ localDay: day, localMinute: 12 * 60 }, zone),
      }),
    [navigation, zone],
  );
  const requestedDay = getLocalDay(route.params?.time ?? now, zone);
  const [localDay, selectDay] = useDaySelection(today, requestedDay, setRequestedDay);
  const tableDay = useDeferredValue(localDay);

  const header = (
    <FieldHeader field={field} zone={zone}>
      <IconButton
        isFilled
        icon="share-social-outline"
        label={t('report.title')}
        disabled={!forecast.hours.some((hour) => hour.localDay === localDay)}
        onPress={() => navigation.navigate('Report', { fieldId: field.id, localDay })}
      />
    </FieldHeader>
  );

  return (
    <Screen header={header}>
      <DayStrip forecast={forecast} today={today} selectedDay={localDay} onSelect={selectDay} />
      <DayForecast forecast={forecast} localDay={tableDay} />
    </Screen>
  );
}

const FieldForecast = memo(function FieldForecast(props: ForecastScreenProps & { field: Field }) {
  const forecast = useFieldForecast(props.field);
  if (forecast) return <LoadedForecast {...props} forecast={forecast} />;
  return (
    <Screen header={<FieldHeader field={props.field} />}>
      <ScrollView contentContainerStyle={layout.page} refreshControl={<PullToRefresh />}>
        <MissingForecast isReadingCache={forecast === undefined} skeleton={<ForecastSkeleton />} />
      </ScrollView>
    </Screen>
  );
});

export function ForecastScreen(props: ForecastScreenProps) {
  const { t } = useI18n();
  const field = useDeferredActiveField();
  return field ? (
    <FieldForecast {...props} field={field} />
  ) : (
    <NoFieldsScreen title={t('tabs.Forecast')} />
  );
}
