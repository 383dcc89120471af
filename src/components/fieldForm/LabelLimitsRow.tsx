import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { FieldFormValues } from './fieldForm';
import { useI18n } from '../../i18n/I18nContext';
import { GAP } from '../../theme/tokens';
import { FormQuantityField } from '../forms/FormTextField';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** For a mapping field the same limits come from the aircraft's manual instead of a product label. */
export function LabelLimitsRow({ isSpray }: { isSpray: boolean }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const limitTexts = useWatch<FieldFormValues, 'labelLimits'>({ name: 'labelLimits' });
  const { errors } = useFormState<FieldFormValues>();
  const limitCount = Object.values(limitTexts).filter((text) => text.trim() !== '').length;
  const isExpanded = isOpen || errors.labelLimits !== undefined;

  return (
    <View>
      <Row
        icon="document-text-outline"
        label={t(isSpray ? 'conditions.labelLimits' : 'conditions.aircraftLimits')}
        value={
          limitCount === 0
            ? t('conditions.unset')
            : t('conditions.limitCount', { count: limitCount })
        }
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
        }
        onPress={() => setIsOpen(!isExpanded)}
      />
      {isExpanded && (
        <View style={[layout.stack, styles.inputs]}>
          <Text variant="caption" color="textSubtle">
            {t('conditions.limitsHelp')}
          </Text>
          <View style={layout.columns}>
            <FormQuantityField
              name="labelLimits.maxWindKmh"
              quantity="speed"
              label={t('conditions.maxWind')}
            />
            <FormQuantityField
              name="labelLimits.minRhPct"
              quantity="percent"
              label={t('conditions.minHumidity')}
            />
          </View>
          <View style={layout.columns}>
            <FormQuantityField
              name="labelLimits.minTempC"
              dependentNames={['labelLimits.maxTempC']}
              quantity="temperature"
              label={t('conditions.minTemperature')}
            />
            <FormQuantityField
              name="labelLimits.maxTempC"
              quantity="temperature"
              label={t('conditions.maxTemperature')}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inputs: { paddingBottom: GAP } });
