import { useStore } from 'zustand';

import { MorningFieldsRow } from '../components/alerts/MorningFieldsRow';
import { PermissionPrompt } from '../components/alerts/PermissionPrompt';
import { TimeRow } from '../components/forms/TimeRow';
import { Banner } from '../components/ui/Banner';
import { StackHeader } from '../components/ui/Header';
import { OptionRow } from '../components/ui/OptionRow';
import { Pill } from '../components/ui/Pill';
import { Row, SwitchRow } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import { MIN_WINDOW_HOURS } from '../domain/settings';
import { useRuntime } from '../hooks/useRuntime';
import { useTierLimits } from '../hooks/useStores';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useI18n } from '../i18n/I18nContext';

export function AlertSettingsScreen({ navigation }: RootScreenProps<'AlertSettings'>) {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();
  const settings = useStore(useRuntime().stores.settings);
  const { hasWindowAlerts } = useTierLimits();
  const windowAlertsRow = {
    icon: 'notifications-outline',
    label: t('paywall.features.hasWindowAlerts'),
    description: t('alertSettings.windowAlertsHelp'),
  } as const;

  return (
    <ScrollScreen header={<StackHeader title={t('alertSettings.title')} />}>
      <PermissionPrompt />
      <RowGroup>
        <SwitchRow
          icon="sunny-outline"
          label={t('alerts.morningNotice')}
          description={t('alertSettings.morningHelp')}
          isOn={settings.isMorningNoticeEnabled}
          onChange={(isMorningNoticeEnabled) => updateSettings({ isMorningNoticeEnabled })}
        />
        {settings.isMorningNoticeEnabled && (
          <TimeRow
            icon="alarm-outline"
            label={t('alertSettings.time')}
            value={settings.morningTime}
            onChange={(morningTime) => updateSettings({ morningTime })}
          />
        )}
        {settings.isMorningNoticeEnabled && <MorningFieldsRow />}
      </RowGroup>
      <RowGroup footnote={t('alertSettings.cancellationNote')}>
        {hasWindowAlerts ? (
          <SwitchRow
            {...windowAlertsRow}
            isOn={settings.areWindowAlertsEnabled}
            onChange={(areWindowAlertsEnabled) => updateSettings({ areWindowAlertsEnabled })}
          />
        ) : (
          <Row
            {...windowAlertsRow}
            trailing={<Pill label={t('common.pro')} />}
            onPress={() => navigation.navigate('Paywall', { feature: 'hasWindowAlerts' })}
          />
        )}
        {hasWindowAlerts && settings.areWindowAlertsEnabled && (
          <OptionRow
            icon="hourglass-outline"
            label={t('alertSettings.minWindow')}
            options={MIN_WINDOW_HOURS.map((count) => ({
              value: count,
              label: t('time.hours', { count }),
            }))}
            value={settings.minWindowH}
            onChange={(minWindowH) => updateSettings({ minWindowH })}
          />
        )}
      </RowGroup>
      <Banner
        tone="grey"
        icon="information-circle-outline"
        message={t('alertSettings.backgroundNote')}
      />
    </ScrollScreen>
  );
}
