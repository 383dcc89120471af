import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button with `onBack`, unless that is null. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
