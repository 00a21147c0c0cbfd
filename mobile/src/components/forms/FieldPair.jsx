import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../ui';

const FIELD_WIDTHS = [178, 134];

/** Two fields, a wide and a narrow one, which stack on a small screen or with large text. */
export function FieldPair({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {FIELD_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.field, { width: width * fontScale }]}>
          {children[index]}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, maxWidth: '100%' },
});
