import { View } from 'react-native';

import { useFieldValue } from './fieldForm';
import type { WorkingHours } from '../../domain/field';
import { useI18n } from '../../i18n/I18nContext';
import { TimeRow } from '../forms/TimeRow';
import { OptionRow } from '../ui/OptionRow';
import { ErrorText } from '../ui/TextField';

const MODES = ['any', 'daylight', 'range'] as const;

const INITIAL_HOURS: Record<(typeof MODES)[number], WorkingHours | null> = {
  any: null,
  daylight: 'daylight',
  range: { from: '06:00', to: '20:00' },
};

export function WorkingHoursRow() {
  const { t } = useI18n();
  const { value: hours, onChange, error } = useFieldValue('workingHours');
  const range = typeof hours === 'object' ? hours : null;
  const mode = MODES.find((candidate) => INITIAL_HOURS[candidate] === hours) ?? 'range';

  return (
    <View>
      <OptionRow
        icon="time-outline"
        label={t('conditions.workingHours')}
        explanation={t('conditions.workingHoursHelp')}
        options={MODES.map((value) => ({ value, label: t(`conditions.workingModes.${value}`) }))}
        value={mode}
        onChange={(nextMode) => onChange(nextMode === mode ? hours : INITIAL_HOURS[nextMode])}
      />
      {range && (
        <>
          <TimeRow
            label={t('conditions.from')}
            value={range.from}
            onChange={(from) => onChange({ ...range, from })}
          />
          <TimeRow
            label={t('conditions.to')}
            value={range.to}
            onChange={(to) => onChange({ ...range, to })}
          />
        </>
      )}
      <ErrorText message={error} />
    </View>
  );
}
