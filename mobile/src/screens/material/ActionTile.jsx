import { StyleSheet } from 'react-native';

import { Card, Icon, spacing, Text } from '../../ui';

export function ActionTile({ icon, iconColor = 'primary', label, onPress, ...cardProps }) {
  return (
    <Card {...cardProps} onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} size={22} color={iconColor} />
      <Text variant="small" color="body" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
