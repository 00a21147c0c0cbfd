import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { layoutStyles, Row } from './Layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { spacing } from './tokens';

/** The white area under the status bar, with a hairline. */
export function TopBarSurface({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.surface, { paddingTop: insets.top }]}>{children}</View>;
}

/** The bar of a pushed screen. `actions` are icon buttons, and `children` go below the title. */
export function TopBar({ title, subtitle, actions, children }) {
  const styles = useStyles();
  return (
    <TopBarSurface>
      <Row style={styles.titleRow}>
        <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />
        <View style={[layoutStyles.fill, styles.titles]}>
          <Text variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </Row>
      {children}
    </TopBarSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { minHeight: 60, paddingHorizontal: 6 },
  titles: { paddingHorizontal: 6, paddingVertical: spacing.xs },
}));
