import { View } from 'react-native';

import { LIMIT_PAIRS } from './profileForm';
import { METHODS, type MethodId } from '../../domain/methods';
import type { Limits } from '../../domain/profiles';
import { useI18n } from '../../i18n/I18nContext';
import { METRIC_QUANTITIES } from '../../i18n/units';
import { FormQuantityField } from '../forms/FormTextField';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** One method's seven limits in the surrounding profile form. */
export function LimitInputs({ methodId }: { methodId: MethodId }) {
  const { t } = useI18n();
  const getName = (key: keyof Limits) => `limits.${methodId}.${key}`;
  return LIMIT_PAIRS.map(({ metric, amberKey, redKey }) => {
    const isWind = metric === 'wind10';
    const title = t(`metrics.${isWind ? METHODS[methodId].windMetric : metric}.label`);
    const getInputProps = (key: keyof Limits, label: string) => ({
      name: getName(key),
      quantity: METRIC_QUANTITIES[metric],
      label,
      'aria-label': `${title}, ${label}`,
    });
    return (
      <Card key={getName(amberKey)} style={layout.tightStack}>
        <Text variant="bodyStrong">{title}</Text>
        {isWind && (
          <View style={layout.columns}>
            <FormQuantityField
              {...getInputProps('windMinKmh', t('profile.minimum'))}
              dependentNames={[getName(amberKey)]}
            />
            <View style={layout.fill} />
          </View>
        )}
        <View style={layout.columns}>
          <FormQuantityField
            {...getInputProps(amberKey, t('profile.amberFrom'))}
            dependentNames={[getName(redKey)]}
          />
          <FormQuantityField
            {...getInputProps(
              redKey,
              t(metric === 'rainMm' ? 'profile.redFrom' : 'profile.redAbove'),
            )}
          />
        </View>
      </Card>
    );
  });
}
