import { RefreshControl, type ViewProps } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeContext';

/** On Android the scroll view passes itself as `children`, so `props` must be forwarded. */
export function PullToRefresh(props: ViewProps) {
  const { colors } = useTheme();
  const { refreshForecasts } = useRuntime();
  const [refreshAll, isRefreshing] = useAction(
    () => refreshForecasts({ isForced: true }),
    'status.refreshFailed',
  );
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshAll}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
