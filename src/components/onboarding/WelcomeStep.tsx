import { useNavigation } from '@react-navigation/native';

import { StepHeader, StepQuestion, type StepProps } from './OnboardingStep';
import { useI18n } from '../../i18n/I18nContext';
import { LanguageRow } from '../settings/LanguageRow';
import { UnitControls } from '../settings/UnitControls';
import { Button } from '../ui/Button';
import { Illustration } from '../ui/Illustration';
import { RowGroup } from '../ui/RowGroup';
import { ScrollScreen } from '../ui/Screen';

export function WelcomeStep({ onNext }: Pick<StepProps, 'onNext'>) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={onNext} />
      <Button
        variant="link"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
  return (
    <ScrollScreen header={<StepHeader step="welcome" />} footer={footer}>
      <Illustration icon="checkmark" />
      <StepQuestion step="welcome" />
      <RowGroup>
        <LanguageRow />
      </RowGroup>
      <UnitControls />
    </ScrollScreen>
  );
}
