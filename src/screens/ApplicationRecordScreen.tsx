import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormQuantityField, FormTextField } from '../components/forms/FormTextField';
import { LeaveGuard } from '../components/forms/LeaveGuard';
import { SubmitButton } from '../components/forms/SubmitButton';
import { TimeRow } from '../components/forms/TimeRow';
import {
  createApplicationSchema,
  createApplicationValues,
} from '../components/log/applicationForm';
import { MeasurementInputs } from '../components/log/MeasurementInputs';
import { Card } from '../components/ui/Card';
import { StackHeader } from '../components/ui/Header';
import { layout } from '../components/ui/layout';
import { SwitchRow } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import { ErrorText } from '../components/ui/TextField';
import type { RootScreenProps } from '../core/routes';
import type { ApplicationRecord } from '../domain/report';
import { useLogEntry } from '../hooks/useLog';
import { useRuntime } from '../hooks/useRuntime';
import { useI18n } from '../i18n/I18nContext';
import { updateLogEntry } from '../store/logActions';

export function ApplicationRecordScreen({
  route,
  navigation,
}: RootScreenProps<'ApplicationRecord'>) {
  const i18n = useI18n();
  const { t } = i18n;
  const { stores } = useRuntime();
  const { entryId } = route.params;
  const storedRecord = useLogEntry(entryId)?.application ?? {};
  const form = useForm({
    defaultValues: createApplicationValues(i18n, storedRecord),
    resolver: zodResolver(createApplicationSchema(i18n, storedRecord)),
    mode: 'onTouched',
  });
  const { control, formState } = form;
  const hasTimes = useController({ control, name: 'hasTimes', rules: { deps: 'endTime' } }).field;
  const startTime = useController({ control, name: 'startTime', rules: { deps: 'endTime' } }).field;
  const endTime = useController({ control, name: 'endTime' }).field;

  async function saveRecord(application: ApplicationRecord) {
    await updateLogEntry(stores, entryId, { application });
    navigation.popTo('LogEntry', { entryId });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={<StackHeader title={t('application.title')} />}
        footer={<SubmitButton label={t('common.save')} onValid={saveRecord} />}
      >
        <Card style={layout.stack}>
          <FormTextField name="product" label={t('application.product')} />
          <View style={layout.columns}>
            <FormTextField
              name="rate"
              label={t('application.rate')}
              autoCapitalize="none"
              style={layout.fill}
            />
            <FormQuantityField name="areaHa" quantity="area" label={t('application.area')} />
          </View>
          <FormTextField name="operator" label={t('application.operator')} autoCapitalize="words" />
        </Card>
        <RowGroup>
          <SwitchRow
            icon="time-outline"
            label={t('application.times')}
            isOn={hasTimes.value}
            onChange={hasTimes.onChange}
          />
          {hasTimes.value && (
            <TimeRow
              label={t('application.start')}
              value={startTime.value}
              onChange={startTime.onChange}
            />
          )}
          {hasTimes.value && (
            <TimeRow
              label={t('application.end')}
              value={endTime.value}
              onChange={endTime.onChange}
            />
          )}
        </RowGroup>
        <ErrorText message={formState.errors.endTime?.message} />
        <MeasurementInputs />
      </ScrollScreen>
      <LeaveGuard isDirty={formState.isDirty} />
    </FormProvider>
  );
}
