import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { DownloadedBadge, StatusBadge } from './DocumentBadges';
import { formatDate } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/format';
import { getReaderHref } from '../../lib/routes';
import { useIsDownloaded } from '../../queries/downloadedDocuments';
import { IconTile, ListRow, Row } from '../../ui';

/** Opens the solution in the reader by default. Other props override those of `ListRow`. */
export function SolutionRow({ solution, ...rowProps }) {
  const documentRef = { kind: 'solution', id: solution.id };
  const isDownloaded = useIsDownloaded(documentRef);
  const isApproved = solution.status === 'approved';
  return (
    <ListRow
      leading={<IconTile icon={PencilLine} />}
      title={solution.authorName}
      subtitle={joinDetails(
        formatCount(solution.pageCount, 'page'),
        formatDate(solution.createdAt),
        'free',
      )}
      onPress={() => router.navigate(getReaderHref(documentRef))}
      {...rowProps}
    >
      {(isDownloaded || !isApproved) && (
        <Row gap="sm" isWrapping>
          {!isApproved && <StatusBadge status={solution.status} />}
          {isDownloaded && <DownloadedBadge />}
        </Row>
      )}
    </ListRow>
  );
}
