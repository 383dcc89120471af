import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';
import { getPointKey } from '../domain/coordinates';
import { findActiveField } from '../domain/field';
import type { Runtime } from '../runtime/createRuntime';
import { startForegroundWork } from '../runtime/foregroundWork';
import { FONT_FAMILIES } from '../theme/typography';

const FONTS = {
  [FONT_FAMILIES.regular]: Nunito_400Regular,
  [FONT_FAMILIES.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.extraBold]: Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** The first frame needs the stores and one forecast, however many fields there are. */
async function loadFirstFrameData({ stores, forecastCache, loadStores }: Runtime): Promise<true> {
  await loadStores();
  const field = findActiveField(stores.fields.getState(), stores.settings.getState().activeFieldId);
  if (field) await forecastCache.loadForecast(getPointKey(field));
  return true;
}

/** Loads what the first frame needs, hides the splash screen, and then starts all other work. */
export function useStartup() {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isPending, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadFirstFrameData(runtime),
    staleTime: Infinity,
  });
  const isLoading = isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (isLoading) return undefined;
    runtime.services.system.hideSplashScreen();
    return error ? undefined : startForegroundWork(runtime);
  }, [isLoading, error, runtime]);

  return { isLoading, error, retryStartup: () => void refetch() };
}
