import { StyleSheet, View } from 'react-native';

import { RAIN_UNITS, TEMP_UNITS, WIND_UNITS, type Units } from '../../domain/settings';
import { useSetting } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useI18n } from '../../i18n/I18nContext';
import { getUnitSymbol } from '../../i18n/units';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const SEGMENT_WIDTH = 56;

function UnitRow({ name, units }: { name: keyof Units; units: readonly Units[keyof Units][] }) {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();
  const label = t(`settings.${name}`);
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <Text variant="bodyStrong" style={layout.shrink}>
        {label}
      </Text>
      <View style={{ width: SEGMENT_WIDTH * units.length }}>
        <SegmentedControl
          label={label}
          options={units.map((value) => ({ value, label: getUnitSymbol(value) }))}
          value={useSetting(name)}
          onChange={(value) => updateSettings({ [name]: value })}
        />
      </View>
    </View>
  );
}

export function UnitControls() {
  const { t } = useI18n();
  return (
    <RowGroup title={t('settings.units')}>
      <UnitRow name="windUnit" units={WIND_UNITS} />
      <UnitRow name="tempUnit" units={TEMP_UNITS} />
      <UnitRow name="rainUnit" units={RAIN_UNITS} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
