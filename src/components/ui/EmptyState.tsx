import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { SPACING } from '../../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSubtle" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
  title: { marginTop: SPACING.md },
  message: { marginBottom: SPACING.md },
});
