import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { formatAge } from '../../lib/dates';
import { IconTile, ListRow, RowCard, ScrollArea, Text } from '../../ui';

const LABELS_BY_ACTION = {
  approve: 'Approved',
  reject: 'Rejected',
  edit: 'Edited',
  take_down: 'Taken down',
  dismiss: 'Dismissed',
};

function DecisionRow({ decision: { action, moderatorName, reason, createdAt } }) {
  // The reason of an edit is a technical record of the changed fields.
  const hasReadableReason = action !== 'edit' && Boolean(reason);
  return (
    <ListRow
      title={`${LABELS_BY_ACTION[action]} by ${moderatorName ?? 'a former moderator'}`}
      subtitle={formatAge(createdAt)}
    >
      {hasReadableReason && <Text>{reason}</Text>}
    </ListRow>
  );
}

/** The scrolling part of a review: `children`, then the item's thread and its past decisions. */
export function ReviewBody({ query, children }) {
  const { requestId, report, decisions } = query.data;
  return (
    <ScrollArea onRefresh={query.refetch}>
      {children}
      {requestId && (
        <RowCard>
          <ListRow
            leading={<IconTile icon={MessagesSquare} />}
            title={report ? 'See the whole thread' : 'See the request it answers'}
            onPress={() => router.navigate(`/requests/${requestId}`)}
          />
        </RowCard>
      )}
      {decisions.length > 0 && (
        <RowCard title="History">
          {decisions.map((decision, index) => (
            <DecisionRow key={index} decision={decision} />
          ))}
        </RowCard>
      )}
    </ScrollArea>
  );
}
