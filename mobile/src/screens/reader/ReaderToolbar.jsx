import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, Icon, Row, sizes, spacing, Text, Touchable } from '../../ui';

/** The reader's bottom bar: `children` above a row of `{label, icon, isActive, isDisabled, onPress}`. */
export function ReaderToolbar({ actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {children}
      <Row>
        {actions.map(({ label, icon, isActive, isDisabled, onPress }) => (
          <Touchable
            key={label}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon icon={icon} size={22} color={isActive ? 'primary' : 'body'} isFilled={isActive} />
            <Text
              variant="caption"
              color={isActive ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  action: {
    flexGrow: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
}));
