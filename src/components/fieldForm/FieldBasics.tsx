import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFieldValue } from './fieldForm';
import type { FieldConditions } from '../../domain/field';
import { computeHectares } from '../../domain/polygon';
import { useProfile } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { formatCoordinates } from '../../i18n/valueFormat';
import { MethodRow } from '../fields/MethodPicker';
import { Row, SwitchRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ErrorText } from '../ui/TextField';

/** `getConditions` gives the conditions with which the profile editor counts suitable hours. */
export function FieldBasics({ getConditions }: { getConditions(): FieldConditions }) {
  const { t, formatArea, formatProfile } = useI18n();
  const navigation = useNavigation();
  const { value: geometry, error: geometryError } = useFieldValue('geometry');
  const method = useFieldValue('methodId');
  const painted = useFieldValue('painted');
  const profile = useProfile(useFieldValue('profileId').value);

  function openProfileEditor() {
    navigation.navigate('ProfileEditor', {
      methodId: method.value,
      profileId: profile.id,
      conditions: getConditions(),
      coordinates: geometry,
    });
  }

  return (
    <RowGroup>
      <View>
        <Row
          icon="location-outline"
          label={t('location.title')}
          description={geometry ? formatCoordinates(geometry) : t('editor.locationHint')}
          value={geometry?.polygon ? formatArea(computeHectares(geometry.polygon)) : undefined}
          onPress={() => navigation.navigate('FieldLocation', { geometry })}
        />
        <ErrorText message={geometryError} />
      </View>
      <MethodRow value={method.value} onChange={method.onChange} />
      <Row
        icon="speedometer-outline"
        label={t('profile.title')}
        value={formatProfile(profile)}
        onPress={openProfileEditor}
      />
      <SwitchRow
        icon="color-fill-outline"
        label={t('editor.painted')}
        isOn={painted.value}
        onChange={painted.onChange}
      />
    </RowGroup>
  );
}
