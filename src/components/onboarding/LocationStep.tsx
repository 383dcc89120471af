import { useState } from 'react';
import { View } from 'react-native';

import { StepHeader, StepQuestion, type StepProps } from './OnboardingStep';
import type { LocationInput } from '../../hooks/useLocationInput';
import { useI18n } from '../../i18n/I18nContext';
import { CoordinateInput } from '../map/CoordinateInput';
import { LocationMap } from '../map/LocationMap';
import { getRegionAround, WORLD_REGION } from '../map/projection';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Illustration } from '../ui/Illustration';
import { layout } from '../ui/layout';
import { Screen, ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ErrorText } from '../ui/TextField';

/** Explains the permission before the system asks, then shows the pin so that it can be moved. */
export function LocationStep({ input, onBack, onNext }: StepProps & { input: LocationInput }) {
  const { t } = useI18n();
  const [isManual, setIsManual] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const header = <StepHeader step="location" onBack={onBack} />;
  if (!isManual && (input.pin || input.failure)) setIsManual(true);

  function submitLocation() {
    setHasSubmitted(true);
    if (input.validateText() && input.pin) onNext();
  }

  if (!isManual) {
    const choices = (
      <>
        <Button
          icon="locate-outline"
          label={t('location.useMine')}
          isBusy={input.isLocating}
          onPress={input.locateDevice}
        />
        <Button
          variant="link"
          label={t('onboarding.placeManually')}
          onPress={() => setIsManual(true)}
        />
      </>
    );
    return (
      <ScrollScreen header={header} footer={choices}>
        <StepQuestion step="location" />
        <View style={[layout.fill, layout.center]}>
          <Illustration icon="location" />
        </View>
        <Banner
          tone="accent"
          icon="lock-closed-outline"
          message={t('onboarding.locationPrivacy')}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      <ErrorText
        message={hasSubmitted && input.text === '' ? t('location.errors.no_location') : undefined}
      />
      <Button label={t('common.continue')} onPress={submitLocation} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={[layout.fill, layout.pageInset]}>
        <Text role="heading" variant="title">
          {t(input.pin ? 'onboarding.pinPlacedTitle' : 'onboarding.pinTitle')}
        </Text>
        <CoordinateInput input={input} />
        <LocationMap
          input={input}
          initialRegion={input.pin ? getRegionAround([input.pin]) : WORLD_REGION}
        />
      </View>
    </Screen>
  );
}
