import { StyleSheet } from 'react-native';

import { StatusBadge } from '../../components/documents/DocumentBadges';
import { Thumbnail } from '../../components/documents/Thumbnail';
import { formatBytes, formatCount, joinDetails } from '../../lib/format';
import { formatLevel } from '../../lib/materials';
import { Column, layoutStyles, radii, Row, Skeleton, SkeletonBlock, Text } from '../../ui';

export function MaterialSummary({ material }) {
  const { course, title, sessionYear, pageCount, sizeBytes, uploaderName, status } = material;
  return (
    <Row gap="lg">
      <Thumbnail document={material} width={88} />
      <Column style={[layoutStyles.fill, styles.details]}>
        <Text variant="smallStrong" color="primary">
          {joinDetails(course.code, formatLevel(course.level))}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="small">
          {joinDetails(sessionYear, formatCount(pageCount, 'page'), formatBytes(sizeBytes))}
        </Text>
        {Boolean(uploaderName) && (
          <Text variant="small">
            Shared by <Text variant="smallStrong">{uploaderName}</Text>
          </Text>
        )}
        {status !== 'approved' && (
          <Row>
            <StatusBadge status={status} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function MaterialSkeleton() {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={88} height={116} radius={radii.control} />
        <Column gap="md" style={layoutStyles.fill}>
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="80%" height={20} />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
      <SkeletonBlock height={50} radius={radii.control} />
      <SkeletonBlock height={68} radius={radii.card} />
      <SkeletonBlock height={132} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ details: { gap: 3 } });
