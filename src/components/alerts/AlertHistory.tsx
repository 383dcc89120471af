import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { AlertEventRow } from './AlertEventRow';
import { PermissionPrompt } from './PermissionPrompt';
import { getLocalDay } from '../../domain/localTime';
import { useOpenForecast } from '../../hooks/useOpenForecast';
import { useRuntime } from '../../hooks/useRuntime';
import { useCurrentTime, useStatus } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { markAlertsRead } from '../../store/alertActions';
import { DataCredit } from '../forecast/DataCredit';
import { Button } from '../ui/Button';
import { DayGroupedList } from '../ui/DayGroupedList';
import { EmptyState } from '../ui/EmptyState';

export function AlertHistory() {
  const { t, formatDayName, formatLongDate } = useI18n();
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const openForecast = useOpenForecast();
  const isFocused = useIsFocused();
  const deviceZone = useStatus('deviceZone');
  const today = getLocalDay(useCurrentTime(), deviceZone);
  const history = useStore(stores.alerts, (state) => state.history);

  useEffect(() => {
    if (isFocused && history.some((event) => !event.isRead)) void markAlertsRead(stores);
  }, [isFocused, history, stores]);

  return (
    <DayGroupedList
      items={history}
      getLocalDay={(event) => getLocalDay(event.createdAt, deviceZone)}
      formatDay={(localDay) =>
        today - localDay <= 1 ? formatDayName(localDay, today) : formatLongDate(localDay)
      }
      renderItem={(event) => <AlertEventRow event={event} onOpenForecast={openForecast} />}
      header={<PermissionPrompt />}
      footer={<DataCredit />}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('alerts.setUp')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        </EmptyState>
      }
    />
  );
}
