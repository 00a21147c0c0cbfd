import PencilLine from 'lucide-react-native/icons/pencil-line';
import Upload from 'lucide-react-native/icons/upload';

import { AuthorActions } from './AuthorActions';
import { PostHeader, PostMenuButton } from './PostHeader';
import { RequestStateBadge } from './RequestCard';
import { SolutionRow } from '../../components/SolutionRow';
import { usePushWithAccount } from '../../components/useRequireAccount';
import { useCurrentUser } from '../../context';
import { formatMaterialType } from '../../lib/materials';
import { buildHref } from '../../lib/routes';
import { Badge, Card, IconTile, ListRow, Row, RowCard, SectionHeader, Text } from '../../ui';

function ContributionCard({ request: { id: requestId, courseCode, type, year, state } }) {
  const pushWithAccount = usePushWithAccount();
  const uploadHref = buildHref('/uploads/new', { courseCode, type, sessionYear: year, requestId });
  return (
    <RowCard>
      {state === 'open' && (
        <ListRow
          leading={<IconTile icon={Upload} />}
          title="Upload this material"
          subtitle="Linked here once it's approved"
          onPress={() => pushWithAccount(uploadHref)}
        />
      )}
      <ListRow
        leading={<IconTile icon={PencilLine} />}
        title="Share a solution"
        subtitle="A PDF or photos of your working"
        onPress={() => pushWithAccount(buildHref('/solutions/new', { requestId }))}
      />
    </RowCard>
  );
}

/** Everything above a thread's replies: the request, the ways to answer it, and its solutions. */
export function ThreadHeader({ request, onOpenMenu }) {
  const isAuthor = useCurrentUser()?.id === request.authorId;
  const isClosed = request.state === 'closed';
  return (
    <>
      <Card>
        <PostHeader post={request}>
          <PostMenuButton targetType="request" post={request} onOpenMenu={onOpenMenu} />
        </PostHeader>
        <Text color="heading">{request.body}</Text>
        <Row gap="sm" isWrapping>
          <RequestStateBadge state={request.state} />
          <Badge label={formatMaterialType(request.type)} tone="muted" />
        </Row>
        {isAuthor && !isClosed && <AuthorActions request={request} />}
      </Card>
      {!isClosed && <ContributionCard request={request} />}
      {request.solutions.length > 0 && (
        <RowCard title="Student solutions">
          {request.solutions.map((solution) => (
            <SolutionRow
              key={solution.id}
              solution={solution}
              trailing={
                solution.status === 'approved' && (
                  <PostMenuButton targetType="solution" post={solution} onOpenMenu={onOpenMenu} />
                )
              }
            />
          ))}
        </RowCard>
      )}
      <SectionHeader title="Replies" />
    </>
  );
}
