import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { FieldCard } from './FieldCard';
import { FieldMenuSheet } from './FieldMenuSheet';
import type { Field } from '../../domain/field';
import { useRuntime } from '../../hooks/useRuntime';
import { useFields } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { activateField } from '../../store/fieldActions';
import { DataCredit } from '../forecast/DataCredit';
import { PullToRefresh } from '../forecast/PullToRefresh';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { TextField } from '../ui/TextField';

const MIN_SEARCHABLE_FIELD_COUNT = 8;

/** Lower case with no accents, so that "talhao" finds "Talhão". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function FieldList({ activeField }: { activeField: Field }) {
  const { t } = useI18n();
  const { stores } = useRuntime();
  const fields = useFields();
  const [searchText, setSearchText] = useState('');
  const [menuField, setMenuField] = useState<Field | null>(null);
  const selectField = useCallback((field: Field) => void activateField(stores, field.id), [stores]);

  const isSearchable = fields.length >= MIN_SEARCHABLE_FIELD_COUNT;
  const query = isSearchable ? normalizeSearchText(searchText) : '';
  const searchField = (
    <TextField
      icon="search"
      label={t('fields.search')}
      autoCorrect={false}
      returnKeyType="search"
      value={searchText}
      onChangeText={setSearchText}
    />
  );

  return (
    <>
      <FlatList
        data={
          query ? fields.filter(({ name }) => normalizeSearchText(name).includes(query)) : fields
        }
        renderItem={({ item }) => (
          <FieldCard
            field={item}
            isActive={item === activeField}
            onPress={selectField}
            onOpenMenu={setMenuField}
          />
        )}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.page}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={isSearchable ? searchField : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('fields.noMatchTitle')}
            message={t('fields.noMatchMessage')}
          />
        }
        ListFooterComponent={DataCredit}
      />
      {menuField && <FieldMenuSheet field={menuField} onClose={() => setMenuField(null)} />}
    </>
  );
}
