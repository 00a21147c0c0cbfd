import { router } from 'expo-router';

import { Thumbnail } from './Thumbnail';
import { describeDocument } from '../../lib/documents';
import { formatCount, joinDetails } from '../../lib/format';
import { getReaderHref } from '../../lib/routes';
import { ListRow } from '../../ui';

/** A document of any kind, which opens in the reader. Other props override those of `ListRow`. */
export function DocumentRow({ document, ...rowProps }) {
  const { title, kindLabel, sessionYear } = describeDocument(document);
  return (
    <ListRow
      leading={<Thumbnail document={document} />}
      title={title}
      subtitle={joinDetails(
        kindLabel,
        document.authorName,
        sessionYear,
        formatCount(document.pageCount, 'page'),
      )}
      onPress={() => router.navigate(getReaderHref(document))}
      {...rowProps}
    />
  );
}
