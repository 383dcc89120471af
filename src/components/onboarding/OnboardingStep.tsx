import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { HeaderBar } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export const ONBOARDING_STEPS = ['welcome', 'method', 'location', 'name'] as const;
type Step = (typeof ONBOARDING_STEPS)[number];

export interface StepProps {
  onBack(): void;
  onNext(): void;
}

export function StepHeader({ step, onBack }: { step: Step; onBack?(): void }) {
  const { t } = useI18n();
  const number = ONBOARDING_STEPS.indexOf(step) + 1;
  const total = ONBOARDING_STEPS.length;
  return (
    <HeaderBar>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={layout.fill}>
        <ProgressBar
          label={t('onboarding.progress', { number, total })}
          completedCount={number}
          stepCount={total}
        />
      </View>
    </HeaderBar>
  );
}

export function StepQuestion({ step }: { step: Step }) {
  const { t } = useI18n();
  return (
    <View>
      <Text role="heading" variant="display">
        {t(`onboarding.${step}.title`)}
      </Text>
      <Text color="textSubtle">{t(`onboarding.${step}.message`)}</Text>
    </View>
  );
}
