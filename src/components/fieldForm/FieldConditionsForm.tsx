import { CompassPicker } from './CompassPicker';
import { CopyConditionsRow } from './CopyConditionsRow';
import { useFieldValue } from './fieldForm';
import { LabelLimitsRow } from './LabelLimitsRow';
import { WorkingHoursRow } from './WorkingHoursRow';
import { MAX_CONDITION_HOURS } from '../../domain/field';
import { METHODS } from '../../domain/methods';
import { useFields } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { haveSameConditionKind } from '../../store/fieldActions';
import type { IconName } from '../ui/Icon';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';

const HOUR_COUNTS = Array.from({ length: MAX_CONDITION_HOURS }, (_, index) => index + 1);

function HourCountRow({ name, icon }: { name: 'rainfastHours' | 'jobHours'; icon: IconName }) {
  const { t } = useI18n();
  const { value, onChange } = useFieldValue(name);
  const options = [
    { value: null, label: t('conditions.unset') },
    ...HOUR_COUNTS.map((count) => ({ value: count, label: t('time.hours', { count }) })),
  ];
  return (
    <OptionRow
      icon={icon}
      label={t(`conditions.${name}`)}
      explanation={t(`conditions.${name}Help`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** The optional conditions that apply to the form's method. `fieldId` is unset for a new field. */
export function FieldConditionsForm({ fieldId }: { fieldId: string | undefined }) {
  const { t } = useI18n();
  const methodId = useFieldValue('methodId').value;
  const { isSpray } = METHODS[methodId];
  const otherFields = useFields().filter(
    (field) => field.id !== fieldId && haveSameConditionKind(field, { methodId }),
  );

  return (
    <>
      {isSpray && <CompassPicker />}
      <RowGroup title={t('conditions.title')}>
        {isSpray && <HourCountRow name="rainfastHours" icon="rainy-outline" />}
        <LabelLimitsRow isSpray={isSpray} />
        <WorkingHoursRow />
        <HourCountRow name="jobHours" icon="hourglass-outline" />
        {otherFields.length > 0 && <CopyConditionsRow otherFields={otherFields} />}
      </RowGroup>
    </>
  );
}
