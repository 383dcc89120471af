import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { listCheckpointSites, listFieldSites, listSensitiveArcs } from './mapSites';
import { useOverlayPalette } from './useOverlayPalette';
import type { Field } from '../../domain/field';
import { useFieldForecasts } from '../../hooks/useForecast';
import { usePointRefresh } from '../../hooks/usePointRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import { useFields, useTierLimits } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';

/** The fields and the tier's checkpoints, with everything about them that no slider step changes. */
export function useMapSites(activeField: Field) {
  const { t } = useI18n();
  const colors = useOverlayPalette();
  const { maxCheckpoints } = useTierLimits();
  const fields = useDeferredValue(useFields());
  const checkpoints = useStore(useRuntime().stores.checkpoints);

  const checkpointSites = useMemo(
    () => listCheckpointSites(checkpoints.slice(0, maxCheckpoints), activeField, t),
    [checkpoints, maxCheckpoints, activeField, t],
  );
  const fieldSites = useMemo(() => listFieldSites(fields, activeField), [fields, activeField]);
  const sites = useMemo(() => [...fieldSites, ...checkpointSites], [fieldSites, checkpointSites]);
  const sensitiveArcs = useMemo(() => listSensitiveArcs(fields, colors), [fields, colors]);
  const checkpointRefresh = usePointRefresh(checkpointSites);

  // Separately, so that the fields, which a refresh has already evaluated, wait for no checkpoint.
  const fieldForecasts = useFieldForecasts(fieldSites);
  const checkpointForecasts = useFieldForecasts(checkpointSites);
  const forecasts = useMemo(
    () => new Map([...fieldForecasts, ...checkpointForecasts]),
    [fieldForecasts, checkpointForecasts],
  );

  return { sites, sensitiveArcs, forecasts, checkpointRefresh };
}

export type MapSites = ReturnType<typeof useMapSites>;
