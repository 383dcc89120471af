import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardSegment } from './CardSegment';
import { SectionHeading } from './SectionHeading';
import { GAP, SPACING } from '../../theme/tokens';

interface DayGroupedListProps<Item> {
  /** Sorted so that the items of a day are adjacent. */
  items: readonly Item[];
  getLocalDay(item: Item): number;
  formatDay(localDay: number): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
}

/** A virtualized list with a heading and one card for each day. */
export function DayGroupedList<Item extends { id: string }>(props: DayGroupedListProps<Item>) {
  const { items, getLocalDay, formatDay, renderItem, header, footer, emptyState } = props;
  const isSameDay = (item: Item, other: Item | undefined) =>
    other !== undefined && getLocalDay(other) === getLocalDay(item);
  return (
    <FlatList
      data={items}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={items.length > 0 ? footer : null}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => {
        const isFirst = !isSameDay(item, items[index - 1]);
        return (
          <>
            {isFirst && (
              <View style={styles.heading}>
                <SectionHeading title={formatDay(getLocalDay(item))} />
              </View>
            )}
            <CardSegment isFirst={isFirst} isLast={!isSameDay(item, items[index + 1])}>
              {renderItem(item)}
            </CardSegment>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: 0 },
  heading: { marginVertical: SPACING.sm },
  footer: { marginTop: GAP },
});
