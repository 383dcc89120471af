import { OPEN_METEO_URL } from '../components/forecast/DataCredit';
import { StackHeader } from '../components/ui/Header';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useI18n } from '../i18n/I18nContext';

const CREDITS = [
  { key: 'weather', name: 'Open-Meteo.com', url: OPEN_METEO_URL },
  { key: 'licence', name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { key: 'kp', name: 'NOAA SWPC', url: 'https://www.swpc.noaa.gov/' },
  { key: 'font', name: 'Nunito', url: 'https://github.com/googlefonts/nunito' },
  { key: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsScreen() {
  const { t } = useI18n();
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen header={<StackHeader title={t('credits.title')} />}>
      <RowGroup>
        {CREDITS.map(({ key, name, url }) => (
          <Row
            key={key}
            role="link"
            label={name}
            description={t(`credits.${key}`)}
            trailing={<Icon name="open-outline" size={18} color="textSubtle" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
