import { DataSettings } from '../components/settings/DataSettings';
import { LanguageRow } from '../components/settings/LanguageRow';
import { SubscriptionSettings } from '../components/settings/SubscriptionSettings';
import { UnitControls } from '../components/settings/UnitControls';
import { StackHeader } from '../components/ui/Header';
import { OptionRow } from '../components/ui/OptionRow';
import { Row, SwitchRow } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import { TextCard } from '../components/ui/TextCard';
import type { RootScreenProps } from '../core/routes';
import { THEME_PREFERENCES } from '../domain/settings';
import { useRuntime } from '../hooks/useRuntime';
import { useSetting } from '../hooks/useStores';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useI18n } from '../i18n/I18nContext';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useI18n();
  const { appVersion } = useRuntime().services.system;
  const updateSettings = useUpdateSettings();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <RowGroup title={t('settings.display')}>
        <LanguageRow />
        <OptionRow
          icon="contrast-outline"
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={useSetting('theme')}
          onChange={(theme) => updateSettings({ theme })}
        />
        <SwitchRow
          icon="sunny-outline"
          label={t('settings.sunMode')}
          description={t('settings.sunModeHelp')}
          isOn={useSetting('sunMode')}
          onChange={(sunMode) => updateSettings({ sunMode })}
        />
      </RowGroup>
      <UnitControls />
      <SubscriptionSettings />
      <DataSettings />
      <RowGroup title={t('settings.about')}>
        <Row
          icon="help-circle-outline"
          label={t('rules.title')}
          onPress={() => navigation.navigate('VerdictRules')}
        />
        <Row
          icon="cloud-outline"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <Row
          icon="lock-closed-outline"
          label={t('privacy.title')}
          description={t('privacy.leaves.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="document-text-outline"
          label={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Row icon="information-circle-outline" label={t('settings.version')} value={appVersion} />
      </RowGroup>
      <TextCard title={t('common.disclaimerTitle')} text={t('common.disclaimer')} />
    </ScrollScreen>
  );
}
