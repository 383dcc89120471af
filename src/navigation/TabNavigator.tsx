import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { TabBar } from './TabBar';
import type { TabParamList } from '../core/routes';
import { useOpenForecast } from '../hooks/useOpenForecast';
import { useRuntime } from '../hooks/useRuntime';
import { AlertsScreen } from '../screens/AlertsScreen';
import { FieldsScreen } from '../screens/FieldsScreen';
import { ForecastScreen } from '../screens/ForecastScreen';
import { MapScreen } from '../screens/MapScreen';
import { NowScreen } from '../screens/NowScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { notifier } = useRuntime().services;
  const openForecast = useOpenForecast();

  // Subscribing here, below the navigator, lets the tap that launched the app navigate too.
  useEffect(
    () => notifier.subscribeToTaps(({ fieldId, time }) => openForecast(fieldId, time)),
    [notifier, openForecast],
  );

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Now" component={NowScreen} />
      <Tab.Screen name="Forecast" component={ForecastScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Fields" component={FieldsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
