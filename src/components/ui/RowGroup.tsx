import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { layout } from './layout';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';
import { SPACING } from '../../theme/tokens';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card whose children are separated by dividers. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  return (
    <View style={layout.tightStack}>
      {title && <SectionHeading title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSubtle" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  footnote: { marginHorizontal: SPACING.sm },
});
