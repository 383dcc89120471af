import { useState } from 'react';

import { DataCredit } from '../components/forecast/DataCredit';
import { LeaveGuard } from '../components/forms/LeaveGuard';
import { SuitableHoursPreview } from '../components/profiles/SuitableHoursPreview';
import { ThresholdList } from '../components/profiles/ThresholdList';
import { Button } from '../components/ui/Button';
import { StackHeader } from '../components/ui/Header';
import { ChoiceRow, Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import { useProfile, useProfiles } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';

export function ProfileEditorScreen({ route, navigation }: RootScreenProps<'ProfileEditor'>) {
  const { t, formatProfile } = useI18n();
  const target = route.params;
  const { methodId, conditions, coordinates } = target;
  const profiles = useProfiles();
  const [requestedId, setRequestedId] = useState(target.profileId);
  // The requested profile can be deleted from the screen above this one.
  const selectedId = profiles.some(({ id }) => id === requestedId) ? requestedId : target.profileId;
  const selected = useProfile(selectedId);
  const rules = { methodId, conditions, limits: selected.limits[methodId] };
  const openCustomForm = (isNew: boolean) =>
    navigation.navigate('CustomProfile', { ...target, profileId: selected.id, isNew });

  return (
    <ScrollScreen
      header={
        <>
          <StackHeader title={t('profile.title')} />
          {coordinates && <SuitableHoursPreview coordinates={coordinates} rules={rules} />}
        </>
      }
      footer={
        <Button
          label={t('common.done')}
          onPress={() =>
            navigation.popTo('FieldEditor', { profileId: selected.id }, { merge: true })
          }
        />
      }
    >
      <RowGroup>
        {profiles.map((profile) => (
          <ChoiceRow
            key={profile.id}
            label={formatProfile(profile)}
            description={t(`presets.${profile.preset}.description`)}
            isChecked={profile === selected}
            onPress={() => setRequestedId(profile.id)}
          />
        ))}
        {selected.preset === 'custom' && (
          <Row
            icon="create-outline"
            label={t('profile.edit', { name: selected.name })}
            onPress={() => openCustomForm(false)}
          />
        )}
        <Row
          icon="add-circle-outline"
          label={t('profile.create')}
          onPress={() => openCustomForm(true)}
        />
      </RowGroup>
      <ThresholdList rules={rules} />
      <DataCredit />
      <LeaveGuard isDirty={selectedId !== target.profileId} />
    </ScrollScreen>
  );
}
