import { StyleSheet } from 'react-native';

import { Icon, radii, Row, Text, Touchable, useTheme } from '../../ui';

const MAX_LABEL_SCALE = 1.3;

export function TileRow({ children }) {
  return (
    <Row gap="sm" style={styles.row}>
      {children}
    </Row>
  );
}

/** A tinted button with its icon above its label. Those in a `TileRow` have the same size. */
export function TileButton({ icon, label, tone = 'primary', ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} size={24} color={tone} />
      <Text
        variant="smallStrong"
        color={tone}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderRadius: radii.control,
  },
});
