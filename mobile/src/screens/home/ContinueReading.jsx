import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { Thumbnail } from '../../components/documents/Thumbnail';
import { describeDocument, getDocumentKey } from '../../lib/documents';
import { joinDetails } from '../../lib/format';
import { getReaderHref } from '../../lib/routes';
import { useRecentReads } from '../../queries/useRecentReads';
import { IconTile, ListRow, openTab, ProgressBar, RowCard } from '../../ui';

const RECENT_READ_COUNT = 3;

function RecentReadRow({ document, lastPage }) {
  const { title, kindLabel } = describeDocument(document);
  return (
    <ListRow
      leading={<Thumbnail document={document} />}
      title={title}
      subtitle={joinDetails(kindLabel, `page ${lastPage} of ${document.pageCount}`)}
      onPress={() => router.navigate(getReaderHref(document))}
    >
      <ProgressBar label="Reading progress" fraction={lastPage / document.pageCount} />
    </ListRow>
  );
}

export function ContinueReading() {
  const recentReads = useRecentReads().slice(0, RECENT_READ_COUNT);
  if (recentReads.length === 0) {
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon={Search} />}
          title="Find a past question"
          subtitle="Search by course code, title or topic"
          onPress={() => openTab('/search')}
        />
      </RowCard>
    );
  }
  return (
    <RowCard title="Continue reading">
      {recentReads.map(({ document, lastPage }) => (
        <RecentReadRow key={getDocumentKey(document)} document={document} lastPage={lastPage} />
      ))}
    </RowCard>
  );
}
