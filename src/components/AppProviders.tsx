import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RuntimeContext } from '../hooks/useRuntime';
import { createI18n } from '../i18n/createI18n';
import { I18nContext } from '../i18n/I18nContext';
import type { Runtime } from '../runtime/createRuntime';
import { ThemeContext } from '../theme/ThemeContext';
import { resolveTheme } from '../theme/themes';
import { ToastProvider } from './ui/ToastProvider';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const settings = useStore(runtime.stores.settings);
  const { lang, windUnit, tempUnit, rainUnit } = settings;
  const i18n = useMemo(
    () => createI18n({ lang, windUnit, tempUnit, rainUnit }),
    [lang, windUnit, tempUnit, rainUnit],
  );
  const theme = resolveTheme(settings, useColorScheme() === 'dark');
  const nativeTheme = settings.sunMode ? 'light' : settings.theme;

  useEffect(() => {
    runtime.services.system.applyAppearance({
      theme: nativeTheme,
      backgroundColor: theme.colors.background,
    });
  }, [runtime, nativeTheme, theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nContext value={i18n}>
                <ThemeContext value={theme}>
                  <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
                  <ToastProvider>{children}</ToastProvider>
                </ThemeContext>
              </I18nContext>
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
