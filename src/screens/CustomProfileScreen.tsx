import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { DataCredit } from '../components/forecast/DataCredit';
import { FormTextField } from '../components/forms/FormTextField';
import { LeaveGuard } from '../components/forms/LeaveGuard';
import { SubmitButton } from '../components/forms/SubmitButton';
import { LimitInputs } from '../components/profiles/LimitInputs';
import { createProfileFormSchema, formatLimitInputs } from '../components/profiles/profileForm';
import { SuitableHoursPreview } from '../components/profiles/SuitableHoursPreview';
import { Banner } from '../components/ui/Banner';
import { ChipBar } from '../components/ui/ChipBar';
import { DestructiveRow } from '../components/ui/DestructiveRow';
import { StackHeader } from '../components/ui/Header';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import { METHOD_IDS } from '../domain/methods';
import type { CustomProfile } from '../domain/profiles';
import { useRuntime } from '../hooks/useRuntime';
import { useFields, useProfile, useProfiles } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { deleteProfile, saveProfile } from '../store/profileActions';

export function CustomProfileScreen({ route, navigation }: RootScreenProps<'CustomProfile'>) {
  const i18n = useI18n();
  const { t, formatProfile } = i18n;
  const { stores, services } = useRuntime();
  const { isNew, ...target } = route.params;
  const { conditions, coordinates } = target;
  const [source] = useState(useProfile(target.profileId));
  const [profileId] = useState(() => (isNew ? services.system.createId() : source.id));
  const otherNames = useProfiles()
    .filter(({ id }) => id !== profileId)
    .map(formatProfile);
  const [schema] = useState(() => createProfileFormSchema(i18n, source.limits, otherNames));
  const [methodId, setMethodId] = useState(target.methodId);
  const fieldCount = useFields().filter((field) => field.profileId === profileId).length;

  const form = useForm({
    defaultValues: {
      name: isNew ? t('presets.custom.name') : formatProfile(source),
      limits: formatLimitInputs(i18n, source.limits),
    },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const { errors, isDirty } = form.formState;
  const limitTexts = useWatch({ control: form.control, name: 'limits' })[methodId];
  const limits = schema.shape.limits.shape[methodId].safeParse(limitTexts).data;

  async function saveCustomProfile(values: Pick<CustomProfile, 'name' | 'limits'>) {
    await saveProfile(stores, { ...values, id: profileId, preset: 'custom' });
    navigation.popTo('FieldEditor', { profileId }, { merge: true });
  }

  async function removeProfile() {
    await deleteProfile(stores, profileId);
    navigation.dispatch(StackActions.popTo('ProfileEditor', undefined, { merge: true }));
  }

  const header = (
    <>
      <StackHeader title={t('profile.customTitle')} />
      {coordinates && (
        <SuitableHoursPreview
          coordinates={coordinates}
          rules={{ methodId, conditions, limits: limits ?? source.limits[methodId] }}
          isPending={!limits}
        />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={header}
        footer={<SubmitButton label={t('profile.save')} onValid={saveCustomProfile} />}
      >
        <FormTextField name="name" label={t('profile.name')} returnKeyType="done" />
        <ChipBar
          label={t('editor.method')}
          options={METHOD_IDS.map((value) => ({
            value,
            label: t(`methods.${value}.name`),
            icon: errors.limits?.[value] && ('alert-circle' as const),
          }))}
          value={methodId}
          onChange={setMethodId}
        />
        <LimitInputs methodId={methodId} />
        {fieldCount > 0 && (
          <Banner
            tone="accent"
            icon="leaf-outline"
            message={t('profile.usedBy', { count: fieldCount })}
          />
        )}
        {!isNew && fieldCount === 0 && (
          <RowGroup>
            <DestructiveRow
              label={t('profile.delete')}
              message={t('profile.deleteMessage')}
              confirmLabel={t('common.delete')}
              onConfirm={removeProfile}
            />
          </RowGroup>
        )}
        <DataCredit />
      </ScrollScreen>
      <LeaveGuard isDirty={isDirty} />
    </FormProvider>
  );
}
