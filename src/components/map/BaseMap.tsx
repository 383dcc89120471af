import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { PlainMap } from './PlainMap';
import type { BaseMapProps } from '../../core/baseMap';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useI18n } from '../../i18n/I18nContext';
import { IconButton } from '../ui/IconButton';

/** The tile map draws no overlay until it is ready, and reports no error. */
const READY_TIMEOUT_MS = 6000;

/** The tile map, or the plain map when the build has none or it does not become ready in time. */
export function BaseMap(props: Omit<BaseMapProps, 'mapType' | 'onReady'>) {
  const { TileMap } = useRuntime().services;
  const mapType = useSetting('mapType');
  const [isReady, setIsReady] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  // On Android, a map that is attached again redraws its polygons in their first colors, which
  // could show an old green. So a hidden map is unmounted.
  const isMounted = useIsFocused() || Platform.OS !== 'android';

  useEffect(() => {
    if (isReady || !isMounted) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, isMounted]);

  if (!isMounted) return null;

  const MapComponent = TileMap && !hasTimedOut ? TileMap : PlainMap;
  return <MapComponent {...props} mapType={mapType} onReady={() => setIsReady(true)} />;
}

export function MapTypeButton() {
  const { t } = useI18n();
  const { TileMap } = useRuntime().services;
  const updateSettings = useUpdateSettings();
  const isSatellite = useSetting('mapType') === 'satellite';
  if (!TileMap) return null;
  return (
    <IconButton
      icon="layers-outline"
      label={t('map.satellite')}
      role="switch"
      aria-checked={isSatellite}
      isFilled={isSatellite}
      onPress={() => updateSettings({ mapType: isSatellite ? 'standard' : 'satellite' })}
    />
  );
}
