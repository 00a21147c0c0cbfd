import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider, layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, shadows, spacing } from './tokens';
import { Touchable } from './Touchable';

/** A heading with an optional `LinkButton`. The button's touch target adds no height. */
export function SectionHeader({ title, action }) {
  const styles = useStyles();
  return (
    <Row gap="md">
      <Text variant="heading" role="heading" style={layoutStyles.fill}>
        {title}
      </Text>
      {action && <View style={styles.headerAction}>{action}</View>}
    </Row>
  );
}

/** A padded card for free-form content. With `onPress`, the whole card is a button. */
export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

/** A card of a few rows, with a divider between them and an optional heading. */
export function RowCard({ title, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title && (
        <View style={styles.title}>
          <SectionHeader title={title} action={action} />
        </View>
      )}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's slice of a card, for virtualised lists. `title` heads the first slice. */
export function CardSegment({ isFirst, isLast, title, action, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {isFirst && title && (
        <View style={styles.title}>
          <SectionHeader title={title} action={action} />
        </View>
      )}
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.resting,
  },
  padded: { gap: spacing.md, paddingVertical: spacing.lg },
  title: { paddingTop: spacing.md },
  headerAction: { marginVertical: -11 },
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstSegment: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
