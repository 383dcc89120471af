import { useState } from 'react';
import { View } from 'react-native';

import { AlertHistory } from '../components/alerts/AlertHistory';
import { DecisionLog } from '../components/log/DecisionLog';
import { LogExportButton } from '../components/log/LogExportButton';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { TabScreenProps } from '../core/routes';
import { listMorningFields } from '../domain/morningNotice';
import { parseClockTime } from '../domain/time';
import { useFields, useSetting, useTierLimits } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { joinParts } from '../i18n/valueFormat';

const VIEWS = ['history', 'log'] as const;

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>) {
  const { t, formatMinute } = useI18n();
  const [view, setView] = useState<(typeof VIEWS)[number]>('history');
  const count = listMorningFields(useFields(), useTierLimits()).length;
  const time = formatMinute(parseClockTime(useSetting('morningTime')));
  const hasMorningNotice = useSetting('isMorningNoticeEnabled') && count > 0;
  const subtitle = hasMorningNotice
    ? joinParts(t('alerts.morningAt', { time }), t('fields.count', { count }))
    : t('alerts.morningOff');

  const header = (
    <TabHeader title={t('tabs.Alerts')} subtitle={subtitle}>
      {view === 'log' && <LogExportButton />}
      <IconButton
        icon="options-outline"
        label={t('alertSettings.title')}
        onPress={() => navigation.navigate('AlertSettings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <View style={layout.pageInset}>
        <SegmentedControl
          label={t('tabs.Alerts')}
          options={VIEWS.map((value) => ({ value, label: t(`alerts.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'history' ? <AlertHistory /> : <DecisionLog />}
    </Screen>
  );
}
