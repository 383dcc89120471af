import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Field } from '../../domain/field';
import { useAction } from '../../hooks/useAction';
import { useOpenForecast } from '../../hooks/useOpenForecast';
import { useRuntime } from '../../hooks/useRuntime';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { formatCoordinates } from '../../i18n/valueFormat';
import { deleteField } from '../../store/fieldActions';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function FieldMenuSheet({ field, onClose }: { field: Field; onClose(): void }) {
  const { t } = useI18n();
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const openForecast = useOpenForecast();
  const now = useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeField, isDeleting] = useAction(() => deleteField(stores, field.id).then(onClose));

  function openEditor() {
    onClose();
    navigation.navigate('FieldEditor', { fieldId: field.id });
  }

  function showForecast() {
    onClose();
    openForecast(field.id, now);
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('fields.deleteTitle', { name: field.name })}
        message={t('fields.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={isDeleting}
        onConfirm={removeField}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={field.name} subtitle={formatCoordinates(field)} onClose={onClose}>
      <RowGroup>
        <Row icon="create-outline" label={t('fields.edit')} onPress={openEditor} />
        <Row icon="partly-sunny-outline" label={t('fields.openForecast')} onPress={showForecast} />
        <Row
          isDestructive
          icon="trash-outline"
          label={t('fields.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
