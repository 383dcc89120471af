import { View } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import { listColors } from '../../domain/evaluatedForecast';
import type { Rules } from '../../domain/rules';
import { HOUR_MS } from '../../domain/time';
import { usePointForecast } from '../../hooks/useForecast';
import { usePointRefresh } from '../../hooks/usePointRefresh';
import { useCurrentTime } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { HourStrip } from '../forecast/HourStrip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const PREVIEW_HOUR_COUNT = 72;

interface SuitableHoursPreviewProps {
  coordinates: Coordinates;
  rules: Rules;
  /** The limits being typed are not valid yet, so no hour is judged. */
  isPending?: boolean;
}

/** What `rules` make of the coming hours at `coordinates`. It sits under a screen's header. */
export function SuitableHoursPreview({ coordinates, rules, isPending }: SuitableHoursPreviewProps) {
  const { t } = useI18n();
  const now = useCurrentTime();
  const forecast = usePointForecast(coordinates, rules);
  // A field that is not saved yet has no forecast.
  usePointRefresh(forecast === null ? [coordinates] : []);
  if (!forecast) return null;

  const colors = listColors(isPending ? null : forecast, {
    start: now,
    end: now + PREVIEW_HOUR_COUNT * HOUR_MS,
  });
  const count = colors.filter((color) => color === 'green').length;
  return (
    <View style={[layout.pageInset, layout.tightStack]}>
      <Text variant="label" aria-live="polite">
        {isPending
          ? t('profile.previewPending')
          : t('profile.suitableHours', { count, total: PREVIEW_HOUR_COUNT })}
      </Text>
      <HourStrip colors={colors} height={22} />
    </View>
  );
}
