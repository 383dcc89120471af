import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useI18n } from '../../i18n/I18nContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const OPEN_METEO_URL = 'https://open-meteo.com/';

/** Open-Meteo's licence requires this link beside every display of its data. */
export const DataCredit = memo(function DataCredit() {
  const { t } = useI18n();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" hitSlop={14} onPress={() => openUrl(OPEN_METEO_URL)} style={styles.link}>
      <Text variant="small" color="textSubtle" style={styles.text}>
        {t('common.dataCredit')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: { alignSelf: 'center' },
  text: { textDecorationLine: 'underline' },
});
