import PencilLine from 'lucide-react-native/icons/pencil-line';

import { SolutionRow } from '../../components/documents/SolutionRow';
import { IconTile, LinkButton, ListRow, RowCard } from '../../ui';

const TYPES_WITH_QUESTIONS = ['past_question', 'test', 'assignment'];

export function SolutionsCard({ material, onShare }) {
  const { solutions = [], type, status } = material;
  if (solutions.length > 0) {
    return (
      <RowCard
        title="Student solutions"
        action={<LinkButton label="Share yours" onPress={onShare} />}
      >
        {solutions.map((solution) => (
          <SolutionRow key={solution.id} solution={solution} />
        ))}
      </RowCard>
    );
  }
  if (status !== 'approved' || !TYPES_WITH_QUESTIONS.includes(type)) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={PencilLine} />}
        title="No student solutions yet"
        subtitle="Solved it? Share your working"
        onPress={onShare}
      />
    </RowCard>
  );
}
