import { memo } from 'react';

import { NoFieldsScreen } from '../components/fields/NoFieldsScreen';
import { TimeLapseMap } from '../components/map/TimeLapseMap';
import { useMapSites } from '../components/map/useMapSites';
import type { Field } from '../domain/field';
import { useFieldForecast } from '../hooks/useForecast';
import { useDeferredActiveField } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';

// The data hooks stay above the component that holds the hour, so a slider step runs none of them.
const FieldsMap = memo(function FieldsMap({ activeField }: { activeField: Field }) {
  const mapSites = useMapSites(activeField);
  const activeForecast = useFieldForecast(activeField) ?? null;
  return <TimeLapseMap {...mapSites} activeField={activeField} activeForecast={activeForecast} />;
});

export function MapScreen() {
  const { t } = useI18n();
  const field = useDeferredActiveField();
  return field ? <FieldsMap activeField={field} /> : <NoFieldsScreen title={t('tabs.Map')} />;
}
