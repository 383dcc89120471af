import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FieldThumbnail } from './FieldThumbnail';
import { getColorAt } from '../../domain/evaluatedForecast';
import type { Field } from '../../domain/field';
import { useFieldForecast } from '../../hooks/useForecast';
import { useRuntime } from '../../hooks/useRuntime';
import { useStaleNote } from '../../hooks/useStaleNote';
import { useCurrentTime, useFields } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { joinParts } from '../../i18n/valueFormat';
import { activateField } from '../../store/fieldActions';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ChoiceRow } from '../ui/Row';
import { ListSheet } from '../ui/Sheet';

function FieldOption({
  field,
  isActive,
  onPress,
}: {
  field: Field;
  isActive: boolean;
  onPress(): void;
}) {
  const { t } = useI18n();
  const forecast = useFieldForecast(field) ?? null;
  const color = getColorAt(forecast, useCurrentTime());
  const staleNote = useStaleNote(forecast);
  return (
    <ChoiceRow
      leading={<FieldThumbnail polygon={field.polygon} tone={color} />}
      label={field.name}
      description={joinParts(t(`verdict.${color}`), t(`methods.${field.methodId}.name`), staleNote)}
      isChecked={isActive}
      onPress={onPress}
    />
  );
}

export function FieldSelectorSheet({
  activeField,
  onClose,
}: {
  activeField: Field;
  onClose(): void;
}) {
  const { t } = useI18n();
  const { stores } = useRuntime();
  const navigation = useNavigation();

  function selectField(field: Field) {
    onClose();
    void activateField(stores, field.id);
  }

  function openEditor(fieldId?: string) {
    onClose();
    navigation.navigate('FieldEditor', { fieldId });
  }

  return (
    <ListSheet
      title={t('fields.switchField')}
      onClose={onClose}
      items={useFields()}
      renderItem={(field) => (
        <FieldOption
          field={field}
          isActive={field.id === activeField.id}
          onPress={() => selectField(field)}
        />
      )}
      footer={
        <View style={layout.columns}>
          <Button
            variant="secondary"
            label={t('fields.edit')}
            onPress={() => openEditor(activeField.id)}
            style={layout.fill}
          />
          <Button
            variant="secondary"
            label={t('fields.add')}
            onPress={() => openEditor()}
            style={layout.fill}
          />
        </View>
      }
    />
  );
}
