import Link from 'lucide-react-native/icons/link';
import { StyleSheet } from 'react-native';

import { Badge, layoutStyles, sizes, Touchable } from '../../ui';

/** A badge that opens a page of a document, inside a full-size touch target. */
export function LinkBadge({ label, onPress, style }) {
  return (
    <Touchable role="link" onPress={() => onPress()} style={[layoutStyles.row, styles.link, style]}>
      <Badge label={label} icon={Link} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, maxWidth: '100%', minHeight: sizes.touchTarget },
});
