import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FieldBasics } from '../components/fieldForm/FieldBasics';
import { FieldConditionsForm } from '../components/fieldForm/FieldConditionsForm';
import {
  convertToConditions,
  convertToFieldDraft,
  createFieldFormSchema,
  createFieldFormValues,
  type ValidFieldValues,
} from '../components/fieldForm/fieldForm';
import { FormTextField } from '../components/forms/FormTextField';
import { LeaveGuard } from '../components/forms/LeaveGuard';
import { SubmitButton } from '../components/forms/SubmitButton';
import { StackHeader } from '../components/ui/Header';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import { useRuntime } from '../hooks/useRuntime';
import { useActiveField, useFields } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import {
  addFields,
  copyConditions,
  DEFAULT_FIELD_OPTIONS,
  updateField,
} from '../store/fieldActions';

const AS_USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export function FieldEditorScreen({ route, navigation }: RootScreenProps<'FieldEditor'>) {
  const i18n = useI18n();
  const { t } = i18n;
  const { stores, services } = useRuntime();
  const { fieldId, geometry, profileId } = route.params;
  const field = useFields().find(({ id }) => id === fieldId);
  const { methodId } = useActiveField() ?? DEFAULT_FIELD_OPTIONS;
  const [initialField] = useState(field ?? { ...DEFAULT_FIELD_OPTIONS, name: '', methodId });
  const [schema] = useState(() => createFieldFormSchema(i18n, initialField.conditions));
  const form = useForm({
    defaultValues: createFieldFormValues(i18n, initialField, field ?? null),
    resolver: zodResolver(schema),
  });
  const { setValue } = form;

  useEffect(() => {
    if (geometry) setValue('geometry', geometry, AS_USER_CHANGE);
  }, [geometry, setValue]);

  useEffect(() => {
    if (profileId) setValue('profileId', profileId, AS_USER_CHANGE);
  }, [profileId, setValue]);

  function getConditions() {
    const values = schema.omit({ name: true, geometry: true }).safeParse(form.getValues()).data;
    return values ? convertToConditions(values) : initialField.conditions;
  }

  async function saveField(values: ValidFieldValues) {
    const draft = convertToFieldDraft(values);
    // Copying goes first: unlike adding the field, it is safe to repeat after a failure.
    if (values.copyTargetIds.length > 0) await copyConditions(stores, draft, values.copyTargetIds);
    await (field ? updateField(stores, field.id, draft) : addFields(stores, services, [draft]));
    navigation.popTo('Tabs');
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={<StackHeader title={t(field ? 'fields.edit' : 'editor.newTitle')} />}
        footer={<SubmitButton label={t('common.save')} onValid={saveField} />}
      >
        <FormTextField
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          returnKeyType="done"
        />
        <FieldBasics getConditions={getConditions} />
        <FieldConditionsForm fieldId={fieldId} />
      </ScrollScreen>
      <LeaveGuard isDirty={form.formState.isDirty} />
    </FormProvider>
  );
}
