import { useState } from 'react';
import { View } from 'react-native';

import { METHOD_IDS, type MethodId } from '../../domain/methods';
import { useI18n } from '../../i18n/I18nContext';
import { SelectableCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { MethodIcon } from '../ui/MethodIcon';
import { ChoiceMark, Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

interface MethodPickerProps {
  value: MethodId;
  onChange(methodId: MethodId): void;
}

export function MethodPicker({ value, onChange }: MethodPickerProps) {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('editor.method')} style={layout.tightStack}>
      {METHOD_IDS.map((methodId) => {
        const isSelected = methodId === value;
        return (
          <SelectableCard
            key={methodId}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onChange(methodId)}
            style={layout.row}
          >
            <Tile color={isSelected ? 'accent' : 'accentSurface'} size={50}>
              <MethodIcon methodId={methodId} color={isSelected ? 'onAccent' : 'accent'} />
            </Tile>
            <View style={layout.fill}>
              <Text variant="bodyStrong">{t(`methods.${methodId}.name`)}</Text>
              <Text variant="caption" color="textSubtle">
                {t(`methods.${methodId}.description`)}
              </Text>
            </View>
            <ChoiceMark isChecked={isSelected} />
          </SelectableCard>
        );
      })}
    </View>
  );
}

/** A row that opens the method picker in a sheet. */
export function MethodRow({ value, onChange }: MethodPickerProps) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);

  function selectMethod(methodId: MethodId) {
    onChange(methodId);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        icon="construct-outline"
        label={t('editor.method')}
        value={t(`methods.${value}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('editor.method')} onClose={() => setIsOpen(false)}>
          <MethodPicker value={value} onChange={selectMethod} />
        </Sheet>
      )}
    </>
  );
}
