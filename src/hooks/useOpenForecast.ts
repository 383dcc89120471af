import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';
import { activateField } from '../store/fieldActions';

/** Returns a function that activates a field and shows its forecast for the day of `time`. */
export function useOpenForecast(): (fieldId: string, time: number) => void {
  const { stores } = useRuntime();
  const navigation = useNavigation();
  return useCallback(
    (fieldId, time) => {
      if (!stores.fields.getState().some((field) => field.id === fieldId)) return;
      void activateField(stores, fieldId).then(() =>
        navigation.navigate('Tabs', { screen: 'Forecast', params: { time } }, { pop: true }),
      );
    },
    [stores, navigation],
  );
}
