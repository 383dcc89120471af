import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '../../domain/report';
import { useLogEntries } from '../../hooks/useLog';
import { useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { joinParts } from '../../i18n/valueFormat';
import { GAP } from '../../theme/tokens';
import { DataCredit } from '../forecast/DataCredit';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipBar } from '../ui/ChipBar';
import { DayGroupedList } from '../ui/DayGroupedList';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { MethodIcon } from '../ui/MethodIcon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

const LogEntryRow = memo(function LogEntryRow({ entry }: { entry: LogEntry }) {
  const { t, formatWindowOfDay, formatDateTime } = useI18n();
  const navigation = useNavigation();
  const remarks = joinParts(entry.application.product, entry.note);
  return (
    <Touchable
      onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
      style={[layout.row, styles.row]}
    >
      <Tile color="accentSurface" size={46}>
        <MethodIcon methodId={entry.methodId} color="accent" />
      </Tile>
      <View style={layout.fill}>
        <Text variant="bodyStrong">{entry.fieldName}</Text>
        <View style={styles.windows}>
          {entry.windows.map((window) => (
            <Text key={window.start} variant="captionStrong" color="greenText">
              {formatWindowOfDay(window, entry.zone, entry.localDay)}
            </Text>
          ))}
          {entry.windows.length === 0 && (
            <Text variant="captionStrong" color="textSubtle">
              {t('verdict.noWindow')}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSubtle" numberOfLines={1}>
          {remarks || t('log.sharedAt', { time: formatDateTime(entry.sharedAt, entry.zone) })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSubtle" />
    </Touchable>
  );
});

function LogPlaceholder() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { hasDecisionLog } = useTierLimits();
  const { entries, status, retryLoad } = useLogEntries();

  if (!hasDecisionLog) {
    const message =
      entries.length > 0 ? t('log.keptMessage', { count: entries.length }) : t('log.lockedMessage');
    return (
      <EmptyState icon="lock-closed-outline" title={t('log.lockedTitle')} message={message}>
        <Button
          label={t('common.seePro')}
          onPress={() => navigation.navigate('Paywall', { feature: 'hasDecisionLog' })}
        />
      </EmptyState>
    );
  }
  if (status === 'pending') {
    return (
      <Card style={layout.stack}>
        <Skeleton height={56} />
        <Skeleton height={56} />
      </Card>
    );
  }
  if (status === 'error') {
    return (
      <EmptyState
        icon="construct-outline"
        title={t('errors.loadFailed.title')}
        message={t('errors.loadFailed.message')}
      >
        <Button label={t('common.retry')} onPress={retryLoad} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="clipboard-outline"
      title={t('log.emptyTitle')}
      message={t('log.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('fields.openForecast')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Forecast' })}
      />
    </EmptyState>
  );
}

export function DecisionLog() {
  const { t, formatLongDate } = useI18n();
  const { hasDecisionLog } = useTierLimits();
  const { entries } = useLogEntries();
  const [requestedFieldId, setRequestedFieldId] = useState<string | null>(null);

  const fieldNames = useMemo(
    () => new Map(entries.map((entry) => [entry.fieldId, entry.fieldName])),
    [entries],
  );
  const fieldId =
    requestedFieldId !== null && fieldNames.has(requestedFieldId) ? requestedFieldId : null;
  const shownEntries = useMemo(
    () =>
      entries
        .filter((entry) => fieldId === null || entry.fieldId === fieldId)
        .sort(
          (first, second) => second.localDay - first.localDay || second.sharedAt - first.sharedAt,
        ),
    [entries, fieldId],
  );

  const filter = (
    <ChipBar
      label={t('csv.field')}
      options={[
        { value: null, label: t('log.allFields') },
        ...[...fieldNames].map(([value, label]) => ({ value, label })),
      ]}
      value={fieldId}
      onChange={setRequestedFieldId}
    />
  );

  return (
    <DayGroupedList
      items={hasDecisionLog ? shownEntries : []}
      getLocalDay={(entry) => entry.localDay}
      formatDay={formatLongDate}
      renderItem={(entry) => <LogEntryRow entry={entry} />}
      header={hasDecisionLog && fieldNames.size > 1 ? filter : null}
      footer={<DataCredit />}
      emptyState={<LogPlaceholder />}
    />
  );
}

const styles = StyleSheet.create({
  windows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  row: { paddingVertical: GAP },
});
