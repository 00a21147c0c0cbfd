import { StyleSheet, View } from 'react-native';

import { RowCard } from './Card';
import { Column, layoutStyles, Row } from './Layout';
import { useTheme } from './theme';
import { spacing } from './tokens';

export function SkeletonBlock({ width = '100%', height = 12, radius = 6 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** Groups skeleton blocks into one element that screen readers announce as loading. */
export function Skeleton({ children }) {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {children}
    </Column>
  );
}

export function SkeletonRows({ rowCount = 5 }) {
  return (
    <Skeleton>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={44} height={58} />
            <Column gap="sm" style={layoutStyles.fill}>
              <SkeletonBlock width="80%" height={14} />
              <SkeletonBlock width="55%" />
            </Column>
          </Row>
        ))}
      </RowCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
