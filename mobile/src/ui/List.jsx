import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from './Card';
import { Column } from './Layout';
import { useScrollProps } from './Screen';
import { spacing } from './tokens';

/**
 * A virtualised list that fills a screen. `renderItem(item, index)` returns a row. With
 * `variant="rows"` the rows join into one card, with `"cards"` they are spaced apart, and with
 * `"plain"` they are left as they are. `onRefresh` returns a promise.
 */
export function List({
  items,
  renderItem,
  getKey = (item) => item.id,
  variant = 'rows',
  header,
  footer,
  emptyState,
  onRefresh,
  ...listProps
}) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);

  function renderListItem({ item, index }) {
    const isFirst = index === 0;
    if (variant === 'rows') {
      return (
        <CardSegment isFirst={isFirst} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </CardSegment>
      );
    }
    return (
      <View style={variant === 'cards' && !isFirst && styles.gapAbove}>
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      // An `EmptyState` centres itself in the spare height.
      contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1 }}
      data={items}
      keyExtractor={getKey}
      renderItem={renderListItem}
      // FlashList otherwise keeps the scroll anchor, which hides rows inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.gapBelow}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.gapAbove}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gapAbove: { paddingTop: spacing.md },
  gapBelow: { paddingBottom: spacing.md },
});
