import { useState } from 'react';

import { DecisionFooter } from './DecisionFooter';
import { DocumentCards } from './DocumentCards';
import { ReviewBody } from './ReviewBody';
import { DecisionSheet } from '../../components/community/DecisionSheet';
import { REJECTION_PROMPTS } from '../../lib/decisionPrompts';
import { getItemDocument } from '../../lib/moderation';
import { Banner } from '../../ui';

/** Reviews a material, a solution or an answer key. */
export function SubmissionReview({ query, decision }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const item = query.data;
  const choices = [
    {
      action: 'reject',
      label: 'Reject',
      variant: 'outlined',
      successText: 'Rejected. Whoever sent it can read your reason.',
      onPress: () => setIsSheetOpen(true),
    },
    {
      action: 'approve',
      label: 'Approve',
      successText: 'Approved and published.',
      onPress: () => decision.mutate({ action: 'approve' }),
    },
  ];
  return (
    <>
      <ReviewBody query={query}>
        {item.isReplacement && (
          <Banner text="Approving this replaces the current key's file and price. Students who bought the key get the new file." />
        )}
        <DocumentCards item={item} />
      </ReviewBody>
      <DecisionFooter query={query} decision={decision} choices={choices} />
      {isSheetOpen && (
        <DecisionSheet
          itemId={item.id}
          prompt={REJECTION_PROMPTS[getItemDocument(item).kind]}
          action="reject"
          decision={decision}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
