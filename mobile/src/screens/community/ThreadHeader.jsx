import { AuthorActions } from './AuthorActions';
import { ContributionCard } from './ContributionCard';
import { RequestStateBadge } from './RequestCard';
import { PostHeader, PostMenuButton } from '../../components/community/PostHeader';
import { SolutionRow } from '../../components/documents/SolutionRow';
import { formatMaterialType } from '../../lib/materials';
import { Badge, Card, Row, RowCard, SectionHeader, Text } from '../../ui';

/** Everything above a thread's replies. */
export function ThreadHeader({ request, isAuthor, onOpenMenu }) {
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
        {isAuthor && request.state !== 'closed' && <AuthorActions request={request} />}
      </Card>
      {!isAuthor && <ContributionCard request={request} />}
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
