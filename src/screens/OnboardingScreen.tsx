import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { MethodPicker } from '../components/fields/MethodPicker';
import { FormTextField } from '../components/forms/FormTextField';
import { createNameSchema } from '../components/forms/inputSchemas';
import { SubmitButton } from '../components/forms/SubmitButton';
import { LocationStep } from '../components/onboarding/LocationStep';
import {
  ONBOARDING_STEPS,
  StepHeader,
  StepQuestion,
} from '../components/onboarding/OnboardingStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { Button } from '../components/ui/Button';
import { ScrollScreen } from '../components/ui/Screen';
import { TextCard } from '../components/ui/TextCard';
import { useBackButton } from '../hooks/useBackButton';
import { useLocationInput } from '../hooks/useLocationInput';
import { useRuntime } from '../hooks/useRuntime';
import { useI18n } from '../i18n/I18nContext';
import { addFields, DEFAULT_FIELD_OPTIONS } from '../store/fieldActions';

export function OnboardingScreen() {
  const i18n = useI18n();
  const { t } = i18n;
  const { stores, services } = useRuntime();
  const [stepIndex, setStepIndex] = useState(0);
  const [methodId, setMethodId] = useState(DEFAULT_FIELD_OPTIONS.methodId);
  const locationInput = useLocationInput(null);
  const nameForm = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: createNameSchema(i18n) })),
  });
  const step = ONBOARDING_STEPS[stepIndex];
  const { pin } = locationInput;

  const goBack = () => setStepIndex(stepIndex - 1);
  const goForward = () => setStepIndex(stepIndex + 1);
  useBackButton(stepIndex > 0 ? goBack : null);

  if (step === 'welcome') return <WelcomeStep onNext={goForward} />;
  if (step === 'method') {
    return (
      <ScrollScreen
        header={<StepHeader step="method" onBack={goBack} />}
        footer={<Button label={t('common.continue')} onPress={goForward} />}
      >
        <StepQuestion step="method" />
        <MethodPicker value={methodId} onChange={setMethodId} />
      </ScrollScreen>
    );
  }
  if (step === 'location' || !pin)
    return <LocationStep input={locationInput} onBack={goBack} onNext={goForward} />;

  // Once a field exists, the root navigator replaces this screen with the tabs.
  const saveField = ({ name }: { name: string }) =>
    addFields(stores, services, [
      { ...DEFAULT_FIELD_OPTIONS, ...pin, polygon: null, name, methodId },
    ]);
  return (
    <FormProvider {...nameForm}>
      <ScrollScreen
        header={<StepHeader step="name" onBack={goBack} />}
        footer={<SubmitButton label={t('onboarding.finish')} onValid={saveField} />}
      >
        <StepQuestion step="name" />
        <FormTextField
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          returnKeyType="done"
        />
        <TextCard title={t('common.disclaimerTitle')} text={t('common.disclaimer')} />
      </ScrollScreen>
    </FormProvider>
  );
}
