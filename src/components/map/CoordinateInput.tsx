import type { LocationInput } from '../../hooks/useLocationInput';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/TextField';

/** The text of a location, and why the GPS gave none. */
export function CoordinateInput({ input }: { input: LocationInput }) {
  const { t } = useI18n();
  const { system } = useRuntime().services;
  const { failure } = input;
  const needsSettings = failure?.status === 'denied' && !failure.canAskAgain;
  return (
    <>
      <TextField
        label={t('location.coordinates')}
        placeholder={t('location.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        value={input.text}
        error={input.textError ? t(`location.errors.${input.textError}`) : undefined}
        onChangeText={input.changeText}
        onBlur={input.validateText}
      />
      {failure && (
        <Banner
          icon="locate-outline"
          message={`${t(`location.${failure.status}`)} ${t('location.manualHint')}`}
          action={
            needsSettings
              ? { label: t('settings.title'), onPress: () => void system.openAppSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}
