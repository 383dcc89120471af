import { useState } from 'react';

import { useFieldValue } from './fieldForm';
import type { Field } from '../../domain/field';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../ui/Button';
import { ChoiceRow, Row } from '../ui/Row';
import { ListSheet } from '../ui/Sheet';

export function CopyConditionsRow({ otherFields }: { otherFields: readonly Field[] }) {
  const { t } = useI18n();
  const { value: targetIds, onChange } = useFieldValue('copyTargetIds');
  const [isOpen, setIsOpen] = useState(false);

  function toggleTarget(fieldId: string) {
    onChange(
      targetIds.includes(fieldId)
        ? targetIds.filter((id) => id !== fieldId)
        : [...targetIds, fieldId],
    );
  }

  return (
    <>
      <Row
        icon="copy-outline"
        label={t('conditions.copy')}
        value={targetIds.length > 0 ? t('fields.count', { count: targetIds.length }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListSheet
          title={t('conditions.copy')}
          subtitle={t('conditions.copyHelp')}
          onClose={() => setIsOpen(false)}
          items={otherFields}
          renderItem={({ id, name, methodId }) => (
            <ChoiceRow
              role="checkbox"
              label={name}
              description={t(`methods.${methodId}.name`)}
              isChecked={targetIds.includes(id)}
              onPress={() => toggleTarget(id)}
            />
          )}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        />
      )}
    </>
  );
}
