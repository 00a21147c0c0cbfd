import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DecisionFooter } from './DecisionFooter';
import { DocumentCards } from './DocumentCards';
import { ReviewBody } from './ReviewBody';
import { DecisionSheet } from '../../components/community/DecisionSheet';
import { PostHeader } from '../../components/community/PostHeader';
import { formatAge } from '../../lib/dates';
import { TAKEDOWN_PROMPTS } from '../../lib/decisionPrompts';
import { describeItem } from '../../lib/moderation';
import {
  Avatar,
  Card,
  Column,
  IconTile,
  layoutStyles,
  ListRow,
  Row,
  RowCard,
  spacing,
  Text,
} from '../../ui';

function ReportCard({ report: { reason, reporterName } }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Flag} tone="error" />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">{reason}</Text>
          <Text variant="small">Reported by {reporterName ?? 'a student'}</Text>
        </View>
      </Row>
    </Card>
  );
}

function ReportedUser({ item }) {
  const { user, recentPosts } = item;
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={describeItem(item).title}
        subtitle={recentPosts.length > 0 ? 'Latest requests and replies' : 'Has posted nothing'}
      />
      {recentPosts.map(({ id, body, createdAt }) => (
        <Column key={id} gap="xs" style={styles.recentPost}>
          <Text>{body || 'Linked a material.'}</Text>
          <Text variant="small">{formatAge(createdAt)}</Text>
        </Column>
      ))}
    </RowCard>
  );
}

function ReportTarget({ item }) {
  if (item.user) {
    return <ReportedUser item={item} />;
  }
  if (item.post) {
    return (
      <Card>
        <PostHeader post={item.post} />
        <Text>{item.post.body || 'Linked a material.'}</Text>
      </Card>
    );
  }
  return <DocumentCards item={item} />;
}

export function ReportReview({ query, decision }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { report, user } = query.data;
  const choices = [
    {
      action: 'dismiss',
      label: 'Dismiss',
      variant: 'outlined',
      successText: 'Report dismissed.',
      onPress: () => decision.mutate({ action: 'dismiss' }),
    },
    {
      action: 'takeDown',
      label: user ? 'Suspend' : 'Take down',
      variant: 'destructive',
      successText: user ? 'The student is suspended.' : 'Taken down.',
      onPress: () => setIsSheetOpen(true),
    },
  ];
  return (
    <>
      <ReviewBody query={query}>
        <ReportCard report={report} />
        <ReportTarget item={query.data} />
      </ReviewBody>
      <DecisionFooter query={query} decision={decision} choices={choices} />
      {isSheetOpen && (
        <DecisionSheet
          itemId={report.id}
          prompt={TAKEDOWN_PROMPTS[report.targetType]}
          action="takeDown"
          decision={decision}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ recentPost: { paddingVertical: spacing.md } });
