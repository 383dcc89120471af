import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BreachDetail } from './BreachDetail';
import { DataCredit } from './DataCredit';
import { ModelComparison } from './ModelComparison';
import { WindArrow } from './WindArrow';
import { findHourAt, type EvaluatedForecast } from '../../domain/evaluatedForecast';
import { listPassedReasons } from '../../domain/explanation';
import { getLocalDay } from '../../domain/localTime';
import { METHODS } from '../../domain/methods';
import { HOUR_MS } from '../../domain/time';
import type { Reason } from '../../domain/verdict';
import { isWorkingHour } from '../../domain/windows';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText } from '../../i18n/valueFormat';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { VerdictBadge } from '../ui/VerdictBadge';

interface ExplanationSheetProps {
  forecast: EvaluatedForecast;
  time: number;
  onClose(): void;
}

function Note({ leading, text }: { leading: ReactNode; text: string }) {
  return (
    <View style={[layout.tightRow, styles.note]}>
      <View style={[layout.center, styles.noteIcon]}>{leading}</View>
      <Text variant="caption" color="textSubtle" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

export function ExplanationSheet({ forecast, time, onClose }: ExplanationSheetProps) {
  const { t, formatDayName, formatWindow, formatWind } = useI18n();
  const { zone, rules } = forecast;
  const today = getLocalDay(useCurrentTime(), zone);
  const evaluatedHour = findHourAt(forecast, time);
  if (!evaluatedHour) return null;

  const { hour, verdict } = evaluatedHour;
  const hourText = formatWindow({ start: hour.time, end: hour.time + HOUR_MS }, zone);
  // Reasons share a check name ("wind" is both too much and too little), and one breach fails it.
  const getCheckName = (reason: Reason) => t(`reasons.${reason}.check`);
  const failedNames = verdict.breaches.map(({ reason }) => getCheckName(reason));
  const passedNames = [
    ...new Set(listPassedReasons(evaluatedHour, rules).map(getCheckName)),
  ].filter((name) => !failedNames.includes(name));

  return (
    <Sheet
      title={t(`verdict.${verdict.color}`)}
      subtitle={`${capitalizeText(formatDayName(hour.localDay, today))}, ${hourText}`}
      leading={<VerdictBadge color={verdict.color} size={42} />}
      onClose={onClose}
    >
      {verdict.breaches.length > 0 && (
        <RowGroup>
          {verdict.breaches.map((breach, index) => (
            <BreachDetail key={index} breach={breach} rules={rules} />
          ))}
        </RowGroup>
      )}
      <ModelComparison forecast={forecast} hourStart={hour.time} />
      {verdict.color !== 'grey' && (
        <View style={layout.tightStack}>
          {passedNames.length > 0 && (
            <Note
              leading={<VerdictBadge color="green" size={16} />}
              text={t('explanation.passed', { checks: passedNames.join(', ') })}
            />
          )}
          <Note
            leading={<WindArrow dirDeg={hour.dirDeg} color="textSubtle" />}
            text={formatWind(hour, METHODS[rules.methodId])}
          />
          <Note
            leading={<Icon name="layers-outline" size={16} color="textSubtle" />}
            text={t('explanation.modelsUsed', { models: hour.modelsUsed.join(', ') })}
          />
          {!isWorkingHour(hour, rules.conditions.workingHours) && (
            <Note
              leading={<Icon name="time-outline" size={16} color="textSubtle" />}
              text={capitalizeText(t('verdict.outsideWorkingHours'))}
            />
          )}
        </View>
      )}
      <DataCredit />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.sm },
  noteIcon: { width: SPACING.md },
});
