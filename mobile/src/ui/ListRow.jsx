import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/**
 * `children` appear under the subtitle. `trailing` replaces the chevron and sits outside the
 * pressable area, so it can hold a control of its own. Pass `trailing={null}` for no chevron.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  children,
  ...touchableProps
}) {
  const hasDetails = Children.toArray(children).length > 0;
  const content = (
    <>
      {leading && <View style={hasDetails && styles.topAligned}>{leading}</View>}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {hasDetails && <View style={styles.details}>{children}</View>}
      </View>
      {onPress && trailing === undefined && <Icon icon={ChevronRight} size={18} color="icon" />}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable {...touchableProps} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignSelf: 'flex-start', marginTop: 3 },
  details: { gap: 6, marginTop: 6 },
});
