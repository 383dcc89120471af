import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { TabNavigator } from './TabNavigator';
import { SheetHost } from '../components/ui/SheetHost';
import type { RootStackParamList } from '../core/routes';
import { useRuntime } from '../hooks/useRuntime';
import { useSetting } from '../hooks/useStores';
import { AlertSettingsScreen } from '../screens/AlertSettingsScreen';
import { ApplicationRecordScreen } from '../screens/ApplicationRecordScreen';
import { BoundaryImportScreen } from '../screens/BoundaryImportScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { CustomProfileScreen } from '../screens/CustomProfileScreen';
import { FieldEditorScreen } from '../screens/FieldEditorScreen';
import { FieldLocationScreen } from '../screens/FieldLocationScreen';
import { LogEntryScreen } from '../screens/LogEntryScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { VerdictRulesScreen } from '../screens/VerdictRulesScreen';
import { useTheme } from '../theme/ThemeContext';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen uses modal presentation: on iOS it would cover the sheets and the toast.
export function RootNavigator() {
  const { name, colors } = useTheme();
  const hasFields = useStore(useRuntime().stores.fields, (fields) => fields.length > 0);
  const isOnboarded = useSetting('hasCompletedOnboarding') || hasFields;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [name, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
              <Stack.Screen
                name="FieldLocation"
                component={FieldLocationScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
              <Stack.Screen name="CustomProfile" component={CustomProfileScreen} />
              <Stack.Screen name="BoundaryImport" component={BoundaryImportScreen} />
              <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="LogEntry" component={LogEntryScreen} />
              <Stack.Screen name="ApplicationRecord" component={ApplicationRecordScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="VerdictRules" component={VerdictRulesScreen} />
              <Stack.Screen name="Credits" component={CreditsScreen} />
              <Stack.Screen name="Terms" component={TermsScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen
            name="Restore"
            component={RestoreScreen}
            navigationKey={String(isOnboarded)}
          />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
