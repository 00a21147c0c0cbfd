import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { formatAge } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { formatMaterialType } from '../../lib/materials';
import { formatRequestActivity, formatRequestTitle, REQUEST_STATES } from '../../lib/requests';
import {
  Badge,
  Card,
  Icon,
  layoutStyles,
  Row,
  Skeleton,
  SkeletonBlock,
  spacing,
  Text,
} from '../../ui';

export function RequestStateBadge({ state }) {
  const { label, tone } = REQUEST_STATES.find(({ value }) => value === state);
  return <Badge label={label} tone={tone} />;
}

export function RequestCard({ request }) {
  const { id, type, course, state, body, authorName, createdAt, isUnread } = request;
  return (
    <Card onPress={() => router.navigate(`/requests/${id}`)} style={styles.card}>
      <View>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="bodyStrong">{formatRequestTitle(request)}</Text>
          <Row gap="xs">
            {isUnread && <Badge label="New" tone="error" />}
            <RequestStateBadge state={state} />
          </Row>
        </Row>
        <Text variant="small" numberOfLines={1}>
          {joinDetails(formatMaterialType(type), course.title)}
        </Text>
      </View>
      <Text numberOfLines={3}>{body}</Text>
      <Row gap="sm">
        <Icon icon={MessageCircle} size={16} />
        <Text variant="small" numberOfLines={2} style={layoutStyles.fill}>
          {joinDetails(formatRequestActivity(request), authorName, formatAge(createdAt))}
        </Text>
      </Row>
    </Card>
  );
}

export function RequestCardsSkeleton({ cardCount }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="50%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: 14 } });
