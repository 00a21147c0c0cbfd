import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from './Field';
import { Icon } from './Icon';
import { Divider, layoutStyles } from './Layout';
import { Overlay } from './Overlay';
import { getPanelLayout } from './panelLayout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { foldText } from '../lib/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;
const SEARCH_PANEL_HEIGHT = 320;

function usePanelLayout(anchorRef, contentHeight) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [anchor, setAnchor] = useState(null);

  useEffect(() => {
    anchorRef.current.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, windowSize, keyboardHeight]);

  if (anchor === null) {
    return { opacity: 0 };
  }
  const bottom = Math.max(insets.bottom, keyboardHeight);
  return getPanelLayout({ anchor, windowSize, insets: { ...insets, bottom }, contentHeight });
}

function OptionRow({ option, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={layoutStyles.fill}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'primary' : 'heading'}
        >
          {option.label}
        </Text>
        {Boolean(option.description) && <Text variant="small">{option.description}</Text>}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

/**
 * A list of `{value, label, description}` anchored to a control. With `search` (the props of a
 * `SearchField`) the caller filters `options`; otherwise a long list filters itself. `status`
 * appears under the options.
 */
export function OptionsPanel({
  anchorRef,
  label,
  options,
  value,
  search,
  status,
  onEndReached,
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const [filterText, setFilterText] = useState('');
  const isSearchable = Boolean(search) || options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const contentHeight = isSearchable ? SEARCH_PANEL_HEIGHT : options.length * (sizes.option + 1);
  const layout = usePanelLayout(anchorRef, contentHeight);
  const visibleOptions = options.filter((option) =>
    foldText(option.label).includes(foldText(filterText.trim())),
  );
  const footer =
    status ||
    (visibleOptions.length === 0 && (
      <Text variant="small">Nothing matches. Check the spelling.</Text>
    ));

  function selectOption(option) {
    onClose();
    onChange(option.value, option);
  }

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.panel, layout]}>
        {isSearchable && (
          <View style={styles.search}>
            <SearchField
              label={`Search ${label.toLowerCase()}`}
              placeholder="Search"
              value={filterText}
              onChangeText={setFilterText}
              {...search}
            />
          </View>
        )}
        <FlatList
          data={visibleOptions}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListFooterComponent={footer ? <View style={styles.status}>{footer}</View> : null}
          onEndReached={onEndReached}
          renderItem={({ item }) => (
            <OptionRow
              option={item}
              isSelected={item.value === (value ?? null)}
              onPress={() => selectOption(item)}
            />
          )}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  search: { padding: spacing.sm },
  option: {
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  status: { padding: spacing.lg },
}));
