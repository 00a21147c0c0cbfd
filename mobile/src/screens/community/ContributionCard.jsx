import PencilLine from 'lucide-react-native/icons/pencil-line';
import Upload from 'lucide-react-native/icons/upload';

import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { buildHref } from '../../lib/routes';
import { IconTile, ListRow, RowCard } from '../../ui';

export function ContributionCard({ request: { id: requestId, courseCode, type, year, state } }) {
  const navigateWithAccount = useNavigateWithAccount();
  const uploadHref = buildHref('/uploads/new', { courseCode, type, sessionYear: year, requestId });
  if (state === 'closed') {
    return null;
  }
  return (
    <RowCard>
      {state === 'open' && (
        <ListRow
          leading={<IconTile icon={Upload} />}
          title="Upload this material"
          subtitle="Linked here once it's approved"
          onPress={() => navigateWithAccount(uploadHref)}
        />
      )}
      <ListRow
        leading={<IconTile icon={PencilLine} />}
        title="Share a solution"
        subtitle="A PDF or photos of your working"
        onPress={() => navigateWithAccount(buildHref('/solutions/new', { requestId }))}
      />
    </RowCard>
  );
}
