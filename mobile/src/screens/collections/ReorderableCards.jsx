import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import {
  ActionSheet,
  Card,
  Icon,
  IconButton,
  layoutStyles,
  sizes,
  spacing,
  useScrollProps,
} from '../../ui';

/** Hidden from screen readers, which move a row through its accessibility actions. */
function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="icon" />
    </Pressable>
  );
}

/**
 * A virtualised list of cards that reorder by drag, menu or accessibility action, each of which
 * calls `onMove(fromIndex, toIndex)`. `renderRow(item, rowProps)` passes `rowProps` to a `ListRow`,
 * and `getActions(item)` returns the other entries of the item's menu.
 */
export function ReorderableCards({
  items,
  getKey,
  getTitle,
  getActions,
  renderRow,
  header,
  onMove,
}) {
  const { contentContainerStyle } = useScrollProps();
  const [menuIndex, setMenuIndex] = useState(null);
  // The left gutter stays free for the system's back swipe.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -spacing.lg }), []);

  function listMoveActions(index) {
    return [
      { name: 'moveUp', label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
      { name: 'moveDown', label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
      .map((action) => ({ ...action, onPress: () => onMove(index, action.toIndex) }));
  }

  function renderCard({ item, index }) {
    const moveActions = listMoveActions(index);
    const rowProps = {
      accessibilityActions: moveActions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
      trailing: (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${getTitle(item)}`}
          color="muted"
          onPress={() => setMenuIndex(index)}
        />
      ),
    };
    return (
      <Card style={styles.card}>
        <DragHandle />
        <View style={layoutStyles.fill}>{renderRow(item, rowProps)}</View>
      </Card>
    );
  }

  const menuItem = items[menuIndex];
  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={getKey}
        renderItem={renderCard}
        onReorder={({ from, to }) => onMove(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={contentContainerStyle}
      />
      {menuItem && (
        <ActionSheet
          title={getTitle(menuItem)}
          actions={[...listMoveActions(menuIndex), ...getActions(menuItem)]}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: {
    flexDirection: 'row',
    gap: 0,
    marginBottom: spacing.md,
    paddingVertical: 0,
    paddingHorizontal: 0,
  },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
