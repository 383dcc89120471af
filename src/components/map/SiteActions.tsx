import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapSite } from './mapSites';
import { MAX_NAME_LENGTH } from '../../domain/field';
import { useAction } from '../../hooks/useAction';
import { useOpenForecast } from '../../hooks/useOpenForecast';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import { deleteCheckpoint, setCheckpointLabel } from '../../store/checkpointActions';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

function CheckpointActions({ site }: { site: MapSite }) {
  const { t } = useI18n();
  const { stores } = useRuntime();
  const [draftLabel, setDraftLabel] = useState<string | null>(null);
  const [removeCheckpoint] = useAction(() => deleteCheckpoint(stores, site.id));
  const [saveLabel] = useAction(async () => {
    await setCheckpointLabel(stores, site.id, draftLabel?.trim() || null);
    setDraftLabel(null);
  });

  if (draftLabel === null) {
    return (
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('map.rename')}
          onPress={() => setDraftLabel(site.label ?? '')}
        />
        <Button variant="link" label={t('common.delete')} onPress={removeCheckpoint} />
      </View>
    );
  }
  return (
    <View>
      <TextField
        autoFocus
        icon="pencil"
        label={t('map.checkpointLabel')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={draftLabel}
        onChangeText={setDraftLabel}
        onSubmitEditing={() => saveLabel()}
      />
      <View style={styles.actions}>
        <Button variant="link" label={t('common.save')} onPress={saveLabel} />
        <Button variant="link" label={t('common.cancel')} onPress={() => setDraftLabel(null)} />
      </View>
    </View>
  );
}

export function SiteActions({
  site,
  time,
  onClose,
}: {
  site: MapSite;
  time: number;
  onClose(): void;
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openForecast = useOpenForecast();

  function saveAsField() {
    onClose();
    navigation.navigate('FieldEditor', {
      geometry: { lat: site.lat, lon: site.lon, polygon: null },
    });
  }

  if (site.kind === 'checkpoint') return <CheckpointActions site={site} />;
  return (
    <View style={styles.actions}>
      {site.kind === 'field' ? (
        <Button
          variant="link"
          label={t('fields.openForecast')}
          onPress={() => openForecast(site.id, time)}
        />
      ) : (
        <Button variant="link" label={t('map.saveAsField')} onPress={saveAsField} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
});
