import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from '../../theme/tokens';

export function TextCard({ title, text }: { title: string; text: string }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <Text color="textSubtle">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
