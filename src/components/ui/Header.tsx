import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { useI18n } from '../../i18n/I18nContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface HeaderProps {
  title: string;
  /** The trailing buttons. */
  children?: ReactNode;
}

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={[layout.tightRow, styles.bar]}>{children}</View>;
}

export function TabHeader({ title, subtitle, children }: HeaderProps & { subtitle: string }) {
  return (
    <HeaderBar>
      <View style={layout.fill}>
        <Text role="heading" variant="display" isFitted>
          {title}
        </Text>
        <Text color="textSubtle">{subtitle}</Text>
      </View>
      {children}
    </HeaderBar>
  );
}

export function StackHeader({ title, children }: HeaderProps) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.stackTitle}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  stackTitle: { flex: 1, marginLeft: SPACING.xs },
});
