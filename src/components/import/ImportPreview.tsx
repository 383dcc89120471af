import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { findExistingShapeIndexes } from '../../files/boundaries/findExistingShapeIndexes';
import type { BoundaryImport } from '../../files/boundaries/importBoundaries';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useActiveField, useProfiles } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useI18n } from '../../i18n/I18nContext';
import { joinParts } from '../../i18n/valueFormat';
import { addFields, DEFAULT_FIELD_OPTIONS } from '../../store/fieldActions';
import { SPACING } from '../../theme/tokens';
import { FieldThumbnail } from '../fields/FieldThumbnail';
import { MethodRow } from '../fields/MethodPicker';
import { LeaveGuard } from '../forms/LeaveGuard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { StackHeader } from '../ui/Header';
import { layout } from '../ui/layout';
import { OptionRow } from '../ui/OptionRow';
import { ChoiceRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';

/** The shapes of a file, of which the user ticks those that become fields. */
export function ImportPreview({ shapes, skippedCount }: BoundaryImport) {
  const { t, formatArea, formatProfile } = useI18n();
  const { stores, services } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const profiles = useProfiles();
  const [methodId, setMethodId] = useState((useActiveField() ?? DEFAULT_FIELD_OPTIONS).methodId);
  const [profileId, setProfileId] = useState(DEFAULT_FIELD_OPTIONS.profileId);
  const [existingIndexes] = useState(() =>
    findExistingShapeIndexes(shapes, stores.fields.getState()),
  );
  const [checkedFlags, setCheckedFlags] = useState(() =>
    shapes.map((_, index) => !existingIndexes.has(index)),
  );
  const isSelectionChanged = checkedFlags.some(
    (isChecked, index) => isChecked === existingIndexes.has(index),
  );
  const checkedShapes = shapes.filter((_, index) => checkedFlags[index]);
  const count = checkedShapes.length;
  const setAllChecked = (isChecked: boolean) => setCheckedFlags(shapes.map(() => isChecked));

  const [saveFields, isSaving] = useAction(async () => {
    const options = { ...DEFAULT_FIELD_OPTIONS, methodId, profileId };
    await addFields(
      stores,
      services,
      checkedShapes.map(({ name, lat, lon, polygon }) => ({ ...options, name, lat, lon, polygon })),
    );
    // Disables the button while the screen slides out.
    setAllChecked(false);
    showToast(t('import.added', { count }));
    navigation.dispatch(StackActions.popTo('Tabs'));
  });

  const header = (
    <View style={layout.tightStack}>
      {skippedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('import.skipped', { count: skippedCount })}
        />
      )}
      <RowGroup>
        <MethodRow value={methodId} onChange={setMethodId} />
        <OptionRow
          icon="speedometer-outline"
          label={t('profile.title')}
          options={profiles.map((profile) => ({
            value: profile.id,
            label: formatProfile(profile),
          }))}
          value={profileId}
          onChange={setProfileId}
        />
      </RowGroup>
      <View style={layout.spreadRow}>
        <SectionHeading title={t('import.shapeCount', { count: shapes.length })} />
        <Button
          variant="link"
          label={t(count === shapes.length ? 'import.selectNone' : 'import.selectAll')}
          onPress={() => setAllChecked(count < shapes.length)}
        />
      </View>
    </View>
  );

  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        <Button
          label={t('import.add', { count })}
          isDisabled={count === 0}
          isBusy={isSaving}
          onPress={saveFields}
        />
      }
    >
      <FlatList
        data={shapes}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: { name, polygon, hectares }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === shapes.length - 1}>
            <ChoiceRow
              role="checkbox"
              leading={<FieldThumbnail polygon={polygon} tone="accent" />}
              label={name}
              description={joinParts(
                hectares === null ? t('import.point') : formatArea(hectares),
                existingIndexes.has(index) && t('import.existing'),
              )}
              isChecked={checkedFlags[index] === true}
              onPress={() =>
                setCheckedFlags(checkedFlags.toSpliced(index, 1, !checkedFlags[index]))
              }
            />
          </CardSegment>
        )}
      />
      <LeaveGuard isDirty={isSelectionChanged && count > 0} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.md, paddingTop: SPACING.xs } });
