import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import type { TabParamList } from '../core/routes';
import { useRuntime } from '../hooks/useRuntime';
import { useI18n } from '../i18n/I18nContext';
import { createStylesHook } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

const TAB_ICONS = {
  Now: 'time',
  Forecast: 'partly-sunny',
  Map: 'map',
  Fields: 'leaf',
  Alerts: 'notifications',
} as const satisfies Record<keyof TabParamList, string>;

const MAX_BADGE_COUNT = 9;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useI18n();
  const unreadCount = useStore(
    useRuntime().stores.alerts,
    ({ history }) => history.filter((event) => !event.isRead).length,
  );

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const label = t(`tabs.${name}`);
        const hasBadge = name === 'Alerts' && unreadCount > 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              hasBadge ? `${label}, ${t('alerts.unreadCount', { count: unreadCount })}` : label
            }
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={isSelected ? 'accent' : 'textSubtle'}
              />
              {hasBadge && (
                <View style={styles.badge}>
                  <Text variant="small" color="onAccent" allowFontScaling={false}>
                    {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                  </Text>
                </View>
              )}
            </View>
            <Text variant="small" color={isSelected ? 'accent' : 'textSubtle'} isFitted>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentSurface, ...outline },
  badge: {
    position: 'absolute',
    top: -3,
    left: 29,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
