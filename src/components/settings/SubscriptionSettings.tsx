import { useNavigation } from '@react-navigation/native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function SubscriptionSettings() {
  const { t } = useI18n();
  const { billing } = useRuntime().services;
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isPro = useSetting('isPro');
  const [restorePurchases, isRestoring] = useRestorePurchases();
  return (
    <RowGroup title={t('settings.subscription')}>
      {isPro ? (
        <Row
          icon="star"
          label={t('settings.proActive')}
          description={t('settings.manage')}
          onPress={() => openUrl(billing.getManagementUrl())}
        />
      ) : (
        <Row
          icon="star-outline"
          label={t('settings.getPro')}
          description={t('settings.freePlan')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Row
        icon="refresh-outline"
        label={t('paywall.restore')}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
