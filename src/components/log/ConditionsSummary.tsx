import { getApplicableConditions, type Rules } from '../../domain/rules';
import { parseClockTime } from '../../domain/time';
import { useI18n } from '../../i18n/I18nContext';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** The conditions in `rules` that shape verdicts or windows and are not numeric thresholds. */
export function ConditionsSummary({ rules }: { rules: Rules }) {
  const { t, formatMinute } = useI18n();
  const { sensitiveDirections, rainfastHours, workingHours } = getApplicableConditions(rules);
  if (!sensitiveDirections && !rainfastHours && !workingHours) return null;

  return (
    <RowGroup>
      {sensitiveDirections && (
        <Row
          label={t('conditions.directions')}
          value={sensitiveDirections.map((point) => t(`compass.short.${point}`)).join(', ')}
        />
      )}
      {rainfastHours !== undefined && (
        <Row
          label={t('conditions.rainfastHours')}
          value={t('time.hours', { count: rainfastHours })}
        />
      )}
      {workingHours && (
        <Row
          label={t('conditions.workingHours')}
          value={
            workingHours === 'daylight'
              ? t('conditions.workingModes.daylight')
              : [workingHours.from, workingHours.to]
                  .map(parseClockTime)
                  .map(formatMinute)
                  .join(' → ')
          }
        />
      )}
    </RowGroup>
  );
}
