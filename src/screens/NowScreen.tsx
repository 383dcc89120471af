import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView } from 'react-native';

import { FieldHeader } from '../components/fields/FieldHeader';
import { NoFieldsScreen } from '../components/fields/NoFieldsScreen';
import { ForecastBanner } from '../components/forecast/ForecastBanner';
import { ForecastFooter } from '../components/forecast/ForecastFooter';
import { MissingForecast } from '../components/forecast/MissingForecast';
import { PullToRefresh } from '../components/forecast/PullToRefresh';
import { NowSkeleton } from '../components/now/NowSkeleton';
import { StorageBanners } from '../components/now/StorageBanners';
import { VerdictCard } from '../components/now/VerdictCard';
import { WindowsCard } from '../components/now/WindowsCard';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import type { Field } from '../domain/field';
import { useFieldForecast } from '../hooks/useForecast';
import { useDeferredActiveField, useCurrentTime, useSetting } from '../hooks/useStores';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useI18n } from '../i18n/I18nContext';

const FieldNow = memo(function FieldNow({ field }: { field: Field }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const sunMode = useSetting('sunMode');
  const now = useCurrentTime();
  const forecast = useFieldForecast(field);
  const openForecast = (time: number) =>
    navigation.navigate('Tabs', { screen: 'Forecast', params: { time } });

  const header = (
    <FieldHeader field={field} zone={forecast?.zone}>
      <IconButton
        icon="sunny-outline"
        label={t('settings.sunMode')}
        role="switch"
        aria-checked={sunMode}
        isFilled={sunMode}
        onPress={() => updateSettings({ sunMode: !sunMode })}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </FieldHeader>
  );

  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={layout.page} refreshControl={<PullToRefresh />}>
        <StorageBanners />
        {forecast ? (
          <>
            <ForecastBanner forecast={forecast} />
            <VerdictCard forecast={forecast} onPress={() => openForecast(now)} />
            <WindowsCard forecast={forecast} onPress={openForecast} />
            <ForecastFooter forecast={forecast} />
          </>
        ) : (
          <MissingForecast isReadingCache={forecast === undefined} skeleton={<NowSkeleton />} />
        )}
      </ScrollView>
    </Screen>
  );
});

export function NowScreen() {
  const { t } = useI18n();
  const field = useDeferredActiveField();
  return field ? <FieldNow field={field} /> : <NoFieldsScreen title={t('tabs.Now')} />;
}
