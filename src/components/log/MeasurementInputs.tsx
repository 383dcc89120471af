import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ApplicationValues } from './applicationForm';
import { COMPASS_POINTS } from '../../domain/compass';
import { computeMeasuredDeltaT } from '../../domain/report';
import { useI18n } from '../../i18n/I18nContext';
import { GAP } from '../../theme/tokens';
import { FormQuantityField } from '../forms/FormTextField';
import { createQuantitySchema, HUMIDITY_INPUT, TEMPERATURE_INPUT } from '../forms/inputSchemas';
import { layout } from '../ui/layout';
import { OptionRow } from '../ui/OptionRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** The weather measured on site, in the surrounding application form. */
export function MeasurementInputs() {
  const i18n = useI18n();
  const { t, formatCellWithUnit } = i18n;
  const { value: windFrom, onChange: setWindFrom } = useController<ApplicationValues, 'windFrom'>({
    name: 'windFrom',
  }).field;
  const { tempC, rhPct } = useWatch<ApplicationValues>();
  const deltaT = computeMeasuredDeltaT({
    tempC: createQuantitySchema(i18n, TEMPERATURE_INPUT).safeParse(tempC).data,
    rhPct: createQuantitySchema(i18n, HUMIDITY_INPUT).safeParse(rhPct).data,
  });

  return (
    <RowGroup title={t('application.measuredOnSite')} footnote={t('application.notLegal')}>
      <View style={[layout.stack, styles.inputs]}>
        <View style={layout.columns}>
          <FormQuantityField name="tempC" quantity="temperature" label={t('metrics.t2.label')} />
          <FormQuantityField name="rhPct" quantity="percent" label={t('metrics.rh.label')} />
        </View>
        <View style={layout.columns}>
          <FormQuantityField name="windKmh" quantity="speed" label={t('metrics.wind10.label')} />
          <View style={layout.fill} />
        </View>
      </View>
      <OptionRow
        icon="compass-outline"
        label={t('application.windFrom')}
        options={[
          { value: null, label: t('conditions.unset') },
          ...COMPASS_POINTS.map((value) => ({ value, label: t(`compass.long.${value}`) })),
        ]}
        value={windFrom}
        onChange={setWindFrom}
      />
      <Row
        icon="water-outline"
        label={t('csv.measuredDeltaT')}
        description={t('application.deltaTHelp')}
        value={formatCellWithUnit('deltaT', deltaT)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ inputs: { paddingVertical: GAP } });
