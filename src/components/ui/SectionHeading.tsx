import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from '../../theme/tokens';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="textSubtle" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.sm,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
