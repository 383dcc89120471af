import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { PaywallHero } from '../components/paywall/PaywallHero';
import { TierTable } from '../components/paywall/TierTable';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { HeaderBar } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { ScrollScreen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import type { PurchaseOutcome } from '../core/billing';
import type { RootScreenProps } from '../core/routes';
import { useAction } from '../hooks/useAction';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { useRuntime } from '../hooks/useRuntime';
import { useSetting } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import { useI18n } from '../i18n/I18nContext';

function PurchaseControls() {
  const { t } = useI18n();
  const { services, subscription } = useRuntime();
  const showToast = useToast();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const {
    data: offer,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['offer'], queryFn: () => services.billing.getOffer() });
  const [buySubscription, isBuying] = useAction(async () => {
    const result = await subscription.buySubscription();
    setOutcome(result);
    if (result === 'purchased') showToast(t('paywall.restored.pro'));
  });

  if (!offer && isFetching) return <Button isBusy label={t('paywall.loadingPrice')} />;
  if (!offer) {
    return (
      <Banner
        icon="storefront-outline"
        message={t('paywall.unavailable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <>
      {outcome === 'pending' && <Banner icon="time-outline" message={t('paywall.pending')} />}
      {outcome === 'failed' && (
        <Banner tone="red" icon="alert-circle-outline" message={t('paywall.failed')} />
      )}
      <Button
        label={t('paywall.subscribe', offer)}
        isBusy={isBuying || outcome === 'purchased'}
        onPress={buySubscription}
      />
      <Text variant="small" color="textSubtle" isCentered>
        {t('paywall.renewal')}
      </Text>
    </>
  );
}

export function PaywallScreen({ route, navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useI18n();
  const isPro = useSetting('isPro');
  const isFocused = useIsFocused();
  const [restorePurchases, isRestoring] = useRestorePurchases();

  // A purchase, a restore or an approved pending payment returns to the feature that was asked for.
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const header = (
    <HeaderBar>
      <View style={layout.fill} />
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
    </HeaderBar>
  );

  return (
    <ScrollScreen header={header} footer={<PurchaseControls />}>
      <PaywallHero />
      <TierTable highlightedFeature={route.params?.feature} />
      <View style={[layout.inlineRow, layout.center, layout.wrap]}>
        <Button
          variant="link"
          label={t('paywall.restore')}
          isBusy={isRestoring}
          onPress={restorePurchases}
        />
        <Button
          variant="link"
          label={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          variant="link"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </ScrollScreen>
  );
}
