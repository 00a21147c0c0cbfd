import Hand from 'lucide-react-native/icons/hand';

import { MaterialRow } from '../../components/documents/MaterialRow';
import { RetryBanner } from '../../components/QueryStates';
import { formatRequestTitle } from '../../lib/requests';
import { useDocument } from '../../queries/documents';
import { useRequest } from '../../queries/requests';
import { IconTile, ListRow, RowCard, SkeletonRows } from '../../ui';

function TargetCard({ title, query, renderRow }) {
  if (query.data) {
    return <RowCard title={title}>{renderRow(query.data)}</RowCard>;
  }
  return query.error ? (
    <RetryBanner error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonRows rowCount={1} />
  );
}

/** Shows the material that a solution or key attaches to. */
export function MaterialTargetCard({ title, materialId }) {
  return (
    <TargetCard
      title={title}
      query={useDocument({ kind: 'material', id: materialId })}
      renderRow={(material) => <MaterialRow material={material} onPress={undefined} />}
    />
  );
}

export function RequestTargetCard({ title, requestId }) {
  return (
    <TargetCard
      title={title}
      query={useRequest(requestId)}
      renderRow={(request) => (
        <ListRow
          leading={<IconTile icon={Hand} />}
          title={formatRequestTitle(request)}
          subtitle={request.body}
        />
      )}
    />
  );
}
