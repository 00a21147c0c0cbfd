import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-switch';

import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

function ChoiceRow({ label, description, isChecked, leading, trailing, ...touchableProps }) {
  return (
    <Touchable aria-checked={isChecked} {...touchableProps} style={styles.row}>
      {leading}
      <View style={layoutStyles.fill}>
        <Text color="heading">{label}</Text>
        {Boolean(description) && <Text variant="small">{description}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}

export function Checkbox({ isChecked, onChange, ...rowProps }) {
  const icon = isChecked ? SquareCheck : Square;
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      leading={<Icon icon={icon} size={24} color={isChecked ? 'primary' : 'icon'} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function Radio({ isChecked, ...rowProps }) {
  const icon = isChecked ? CircleCheck : Circle;
  return (
    <ChoiceRow
      {...rowProps}
      role="radio"
      isChecked={isChecked}
      leading={<Icon icon={icon} size={24} color={isChecked ? 'primary' : 'icon'} />}
    />
  );
}

export function Toggle({ isChecked, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ChoiceRow
      {...rowProps}
      role="switch"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isChecked}
            focusable={false}
            circleSize={24}
            barHeight={28}
            circleBorderWidth={0}
            switchLeftPx={2.4}
            switchRightPx={2.4}
            renderActiveText={false}
            renderInActiveText={false}
            backgroundActive={colors.primary}
            backgroundInactive={colors.icon}
            circleActiveColor={colors.surface}
            circleInActiveColor={colors.surface}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  switch: { pointerEvents: 'none' },
});
