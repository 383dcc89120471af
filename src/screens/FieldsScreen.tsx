import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { FieldList } from '../components/fields/FieldList';
import { NoFieldsScreen } from '../components/fields/NoFieldsScreen';
import { Planner } from '../components/fields/Planner';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { layout } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { TabScreenProps } from '../core/routes';
import { computeHectares } from '../domain/polygon';
import { useActiveField, useFields } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { joinParts } from '../i18n/valueFormat';

const VIEWS = ['list', 'planner'] as const;

export function FieldsScreen({ navigation }: TabScreenProps<'Fields'>) {
  const { t, formatArea } = useI18n();
  const fields = useFields();
  const activeField = useActiveField();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const totalHectares = useMemo(
    () => fields.reduce((sum, { polygon }) => sum + (polygon ? computeHectares(polygon) : 0), 0),
    [fields],
  );
  if (!activeField) return <NoFieldsScreen title={t('tabs.Fields')} />;

  const header = (
    <TabHeader
      title={t('tabs.Fields')}
      subtitle={joinParts(
        t('fields.count', { count: fields.length }),
        totalHectares > 0 && formatArea(totalHectares),
      )}
    >
      <IconButton
        icon="download-outline"
        label={t('import.title')}
        onPress={() => navigation.navigate('BoundaryImport')}
      />
      <IconButton
        isFilled
        icon="add"
        label={t('fields.add')}
        onPress={() => navigation.navigate('FieldEditor', {})}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <View style={layout.pageInset}>
        <SegmentedControl
          label={t('tabs.Fields')}
          options={VIEWS.map((value) => ({ value, label: t(`fields.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <FieldList activeField={activeField} />
      ) : (
        <Planner activeField={activeField} />
      )}
    </Screen>
  );
}
