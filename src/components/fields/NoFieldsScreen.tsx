import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TabHeader } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';

/** What a tab that needs a field shows when there is none. */
export function NoFieldsScreen({ title }: { title: string }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const header = (
    <TabHeader title={title} subtitle={t('fields.count', { count: 0 })}>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={layout.page}>
        <EmptyState
          icon="leaf-outline"
          title={t('fields.emptyTitle')}
          message={t('fields.emptyMessage')}
        >
          <Button label={t('fields.add')} onPress={() => navigation.navigate('FieldEditor', {})} />
          <Button
            variant="link"
            label={t('import.title')}
            onPress={() => navigation.navigate('BoundaryImport')}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
