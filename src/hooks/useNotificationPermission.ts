import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './useRuntime';

/** Read again on every return to the app, since the user can change it in the system settings. */
export function useNotificationPermission() {
  const { services, alertScheduler } = useRuntime();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.notifier.getPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    await alertScheduler.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
