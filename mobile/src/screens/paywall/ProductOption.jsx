import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Card, createStylesHook, Divider, Icon, layoutStyles, Row, Text } from '../../ui';

/** A radio card. `children` appear under a divider. */
export function ProductOption({ title, subtitle, price, isChecked, onPress, children }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checkedOption]}
    >
      <Row gap="md">
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          size={22}
          color={isChecked ? 'primary' : 'icon'}
        />
        <View style={layoutStyles.fill}>
          <Row gap="sm" justify="space-between" isWrapping>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="heading">{price}</Text>
          </Row>
          <Text variant="small">{subtitle}</Text>
        </View>
      </Row>
      {children && <Divider />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    paddingVertical: 14,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  checkedOption: { borderColor: colors.primary },
}));
