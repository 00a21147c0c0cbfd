import { useLocalSearchParams } from 'expo-router';

import { CourseSuggestionReview } from './CourseSuggestionReview';
import { ModerationScreen } from './ModerationScreen';
import { ReportReview } from './ReportReview';
import { SubmissionReview } from './SubmissionReview';
import { QueryBoundary } from '../../components/QueryStates';
import { formatAge } from '../../lib/dates';
import { formatItemKind } from '../../lib/moderation';
import { useDecision } from '../../queries/decisions';
import { useModerationItem } from '../../queries/moderation';
import { SkeletonRows, TopBar } from '../../ui';

const REVIEWS_BY_KIND = {
  material: SubmissionReview,
  solution: SubmissionReview,
  answer_key: SubmissionReview,
  report: ReportReview,
  course_suggestion: CourseSuggestionReview,
};

function ItemReview({ itemId }) {
  const query = useModerationItem(itemId);
  const decision = useDecision(itemId);
  const item = query.data;
  const Review = REVIEWS_BY_KIND[item?.kind];
  return (
    <>
      <TopBar
        title={item ? formatItemKind(item) : 'Review'}
        subtitle={item && `Sent ${formatAge(item.createdAt)}`}
      />
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() => <Review query={query} decision={decision} />}
      </QueryBoundary>
    </>
  );
}

export function ReviewScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ModerationScreen>
      <ItemReview key={id} itemId={id} />
    </ModerationScreen>
  );
}
