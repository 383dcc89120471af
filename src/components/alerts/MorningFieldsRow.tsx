import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Field } from '../../domain/field';
import { listMorningFields } from '../../domain/morningNotice';
import { TIER_LIMITS } from '../../domain/tiers';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useFields, useTierLimits } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useI18n } from '../../i18n/I18nContext';
import { setMorningField } from '../../store/fieldActions';
import { Button } from '../ui/Button';
import { ChoiceRow, Row } from '../ui/Row';
import { ListSheet } from '../ui/Sheet';

export function MorningFieldsRow() {
  const { t } = useI18n();
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const fields = useFields();
  const tierLimits = useTierLimits();
  const [isOpen, setIsOpen] = useState(false);
  const morningFields = listMorningFields(fields, tierLimits);
  const { maxMorningFields } = tierLimits;
  const isSingleChoice = maxMorningFields === 1;

  const [toggleField] = useAction(async (field: Field) => {
    const isAdded = !morningFields.includes(field);
    if (isAdded && !isSingleChoice && morningFields.length >= maxMorningFields) {
      showToast(t('alertSettings.fieldLimitReached', { max: maxMorningFields }));
    } else {
      await setMorningField(stores, field.id, isAdded);
    }
  });

  function openPaywall() {
    setIsOpen(false);
    navigation.navigate('Paywall', { feature: 'maxMorningFields' });
  }

  const upsellLabel = t('alertSettings.moreFields', { max: TIER_LIMITS.pro.maxMorningFields });
  return (
    <>
      <Row
        icon="leaf-outline"
        label={t('alertSettings.fields')}
        description={
          morningFields.map(({ name }) => name).join(', ') || t('fields.count', { count: 0 })
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListSheet
          title={t('alertSettings.fields')}
          subtitle={t('alertSettings.fieldLimit', { count: maxMorningFields })}
          onClose={() => setIsOpen(false)}
          items={fields}
          renderItem={(field) => (
            <ChoiceRow
              role={isSingleChoice ? 'radio' : 'checkbox'}
              label={field.name}
              isChecked={morningFields.includes(field)}
              onPress={() => toggleField(field)}
            />
          )}
          footer={
            isSingleChoice ? (
              <Button
                variant="secondary"
                icon="lock-closed"
                label={upsellLabel}
                onPress={openPaywall}
              />
            ) : undefined
          }
        />
      )}
    </>
  );
}
