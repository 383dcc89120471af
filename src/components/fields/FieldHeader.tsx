import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldSelectorSheet } from './FieldSelectorSheet';
import type { Field } from '../../domain/field';
import type { TimeZone } from '../../domain/localTime';
import { useProfile } from '../../hooks/useStores';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { joinParts } from '../../i18n/valueFormat';
import { HeaderBar } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A longer name uses a smaller title, on up to two lines. */
const MAX_LARGE_TITLE_LENGTH = 12;

interface FieldHeaderProps {
  field: Field;
  zone?: TimeZone;
  children?: ReactNode;
}

/** The active field's name, which opens the field selector, and the screen's buttons. */
export function FieldHeader({ field, zone, children }: FieldHeaderProps) {
  const { t, formatProfile } = useI18n();
  const [isSelecting, setIsSelecting] = useState(false);
  const subtitle = joinParts(
    t(`methods.${field.methodId}.name`),
    formatProfile(useProfile(field.profileId)),
    useZoneSuffix(zone),
  );
  return (
    <HeaderBar>
      <Touchable
        accessibilityHint={t('fields.switchField')}
        onPress={() => setIsSelecting(true)}
        style={layout.fill}
      >
        <View style={layout.inlineRow}>
          <Text
            variant={field.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'display'}
            numberOfLines={2}
            style={layout.shrink}
          >
            {field.name}
          </Text>
          <Icon name="chevron-down" size={18} color="textSubtle" />
        </View>
        <Text color="textSubtle">{subtitle}</Text>
      </Touchable>
      {children}
      {isSelecting && (
        <FieldSelectorSheet activeField={field} onClose={() => setIsSelecting(false)} />
      )}
    </HeaderBar>
  );
}
