import { useNavigation } from '@react-navigation/native';

import type { Coordinates } from '../../domain/coordinates';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useTierLimits } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useI18n } from '../../i18n/I18nContext';
import { addCheckpoint } from '../../store/checkpointActions';

/** Returns the long-press handler: it adds a checkpoint, names the limit, or opens the paywall. */
export function useAddCheckpoint(): (coordinates: Coordinates) => void {
  const { t } = useI18n();
  const { stores, services } = useRuntime();
  const { maxCheckpoints } = useTierLimits();
  const navigation = useNavigation();
  const showToast = useToast();

  const [handleLongPress] = useAction(async (coordinates: Coordinates) => {
    if (maxCheckpoints === 0) navigation.navigate('Paywall', { feature: 'maxCheckpoints' });
    else if (await addCheckpoint(stores, services, coordinates)) services.system.playHapticTick();
    else showToast(t('map.checkpointLimit', { max: maxCheckpoints }));
  });
  return handleLongPress;
}
