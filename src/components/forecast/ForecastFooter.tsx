import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DataCredit } from './DataCredit';
import type { CachedForecast } from '../../domain/forecast';
import { getNextModelUpdate } from '../../domain/modelSchedule';
import { useRuntime } from '../../hooks/useRuntime';
import { useCurrentTime, useStatus } from '../../hooks/useStores';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The fetch time, which is also the refresh button for users who cannot pull, and the credit. */
export function ForecastFooter({ forecast }: { forecast: CachedForecast }) {
  const { t, formatDayTime, formatDuration, formatZone } = useI18n();
  const { colors } = useTheme();
  const { stores, refreshForecasts } = useRuntime();
  const now = useCurrentTime();
  const isOnline = useStatus('isOnline');
  const isRefreshing = useStatus('isRefreshing');
  const nextUpdate = getNextModelUpdate(useStore(stores.modelRuns), now);
  const hasOtherZone = useZoneSuffix(forecast.zone) !== null;
  const updateText = t('status.updated', {
    time: formatDayTime(forecast.fetchedAt, forecast.zone, now),
    wait: formatDuration(nextUpdate - now),
  });

  return (
    <View style={layout.tightStack}>
      <Touchable
        accessibilityHint={t('status.refreshHint')}
        onPress={() => void refreshForecasts({ isForced: true })}
        style={[layout.tightRow, styles.button]}
      >
        {isRefreshing ? (
          <ActivityIndicator size="small" color={colors.textSubtle} />
        ) : (
          <Icon name="sync-outline" size={15} color="textSubtle" />
        )}
        <Text variant="caption" color="textSubtle" isCentered style={layout.shrink}>
          {isOnline ? updateText : t('status.refreshesOnline')}
        </Text>
      </Touchable>
      {hasOtherZone && (
        <Text variant="caption" color="textSubtle" isCentered>
          {t('status.fieldTime', { zone: formatZone(now, forecast.zone) })}
        </Text>
      )}
      <DataCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.xs },
});
