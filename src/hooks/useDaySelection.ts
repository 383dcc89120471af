import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useTierLimits } from './useStores';

/**
 * The local day to show, which is `today` when `requestedDay` has passed or is beyond the tier.
 * Selecting a locked day opens the paywall, and calls `onSelect` only if the user upgrades there.
 */
export function useDaySelection(
  today: number,
  requestedDay: number,
  onSelect: (localDay: number) => void,
): [localDay: number, selectDay: (localDay: number) => void] {
  const navigation = useNavigation();
  const firstLockedDay = today + useTierLimits().forecastDays;
  const pendingDayRef = useRef<number>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingDay = pendingDayRef.current;
      pendingDayRef.current = null;
      if (pendingDay !== null && pendingDay < firstLockedDay) onSelect(pendingDay);
    }, [firstLockedDay, onSelect]),
  );

  const selectDay = useCallback(
    (localDay: number) => {
      if (localDay < firstLockedDay) return onSelect(localDay);
      pendingDayRef.current = localDay;
      navigation.navigate('Paywall', { feature: 'forecastDays' });
    },
    [firstLockedDay, onSelect, navigation],
  );

  const isAvailable = requestedDay >= today && requestedDay < firstLockedDay;
  return [isAvailable ? requestedDay : today, selectDay];
}
