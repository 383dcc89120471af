import { useState } from 'react';
import { View } from 'react-native';

import { LeaveGuard } from '../components/forms/LeaveGuard';
import { CoordinateInput } from '../components/map/CoordinateInput';
import { LocationMap } from '../components/map/LocationMap';
import { getRegionAround, WORLD_REGION } from '../components/map/projection';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { StackHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Text } from '../components/ui/Text';
import type { RootScreenProps } from '../core/routes';
import type { Vertex } from '../domain/field';
import { resolveGeometry } from '../domain/fieldGeometry';
import { computeHectares, isSelfIntersecting } from '../domain/polygon';
import { useLocationInput } from '../hooks/useLocationInput';
import { useActiveField } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { joinParts } from '../i18n/valueFormat';

const MODES = ['pin', 'boundary'] as const;

export function FieldLocationScreen({ route, navigation }: RootScreenProps<'FieldLocation'>) {
  const { t, formatArea } = useI18n();
  const { geometry } = route.params;
  const activeField = useActiveField();
  const input = useLocationInput(geometry);
  const [mode, setMode] = useState<(typeof MODES)[number]>(geometry?.polygon ? 'boundary' : 'pin');
  /** The boundary after each edit; undo drops the last one. */
  const [edits, setEdits] = useState<Vertex[][]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const vertices = edits.at(-1) ?? geometry?.polygon ?? [];
  const changeVertices = (nextVertices: Vertex[]) => setEdits([...edits, nextVertices]);
  const hasArea = vertices.length >= 3 && !isSelfIntersecting(vertices);
  const isPinMoved = input.pin !== geometry;
  const nearbyGeometry = geometry ?? activeField;

  const resolveDraft = () =>
    resolveGeometry({
      pin: input.pin,
      vertices,
      isPinFixed: mode === 'pin' && isPinMoved && input.pin !== null,
    });
  const result = hasSubmitted ? resolveDraft() : null;

  function submitGeometry() {
    if (!input.validateText()) return setMode('pin');
    setHasSubmitted(true);
    const draft = resolveDraft();
    if ('geometry' in draft) navigation.popTo('FieldEditor', draft, { merge: true });
  }

  const footer = (
    <>
      {result && 'error' in result && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t(`location.errors.${result.error}`)}
        />
      )}
      <Button label={t('common.done')} onPress={submitGeometry} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('location.title')} />} footer={footer}>
      <View style={[layout.fill, layout.pageInset]}>
        <SegmentedControl
          label={t('location.title')}
          options={MODES.map((value) => ({ value, label: t(`location.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'pin' ? (
          <CoordinateInput input={input} />
        ) : (
          <View style={layout.tightRow}>
            <View style={layout.fill}>
              <Text variant="bodyStrong" aria-live="polite">
                {joinParts(
                  t('location.cornerCount', { count: vertices.length }),
                  hasArea && formatArea(computeHectares(vertices)),
                )}
              </Text>
              <Text variant="caption" color="textSubtle">
                {t('location.boundaryHint')}
              </Text>
            </View>
            <IconButton
              icon="arrow-undo-outline"
              label={t('location.undo')}
              disabled={edits.length === 0}
              onPress={() => setEdits(edits.slice(0, -1))}
            />
            <IconButton
              icon="trash-outline"
              label={t('location.clear')}
              disabled={vertices.length === 0}
              onPress={() => changeVertices([])}
            />
          </View>
        )}
        <LocationMap
          input={input}
          initialRegion={nearbyGeometry ? getRegionAround([nearbyGeometry]) : WORLD_REGION}
          vertices={vertices}
          onVerticesChange={mode === 'boundary' ? changeVertices : undefined}
        />
      </View>
      <LeaveGuard isDirty={isPinMoved || edits.length > 0} />
    </Screen>
  );
}
