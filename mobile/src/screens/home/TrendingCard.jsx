import { router } from 'expo-router';

import { EmptyTrending } from './EmptyTrending';
import { MaterialRow } from '../../components/documents/MaterialRow';
import { ErrorState } from '../../components/QueryStates';
import { useStudiesLabel } from '../../queries/university';
import { Button, LinkButton, openTab, RowCard, SkeletonRows } from '../../ui';

export function TrendingCard({ query }) {
  const studiesLabel = useStudiesLabel();
  if (query.isPending) {
    return <SkeletonRows rowCount={3} />;
  }
  if (!query.data) {
    return (
      <RowCard>
        <ErrorState error={query.error} onRetry={query.refetch}>
          <Button
            label="Open your downloads"
            variant="text"
            onPress={() => openTab('/library?tab=downloads')}
          />
        </ErrorState>
      </RowCard>
    );
  }
  if (query.data.items.length === 0) {
    return (
      <RowCard>
        <EmptyTrending />
      </RowCard>
    );
  }
  return (
    <RowCard
      title={studiesLabel ? `Trending in ${studiesLabel}` : 'Trending on campus'}
      action={<LinkButton label="See all" onPress={() => router.navigate('/trending')} />}
    >
      {query.data.items.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
    </RowCard>
  );
}
