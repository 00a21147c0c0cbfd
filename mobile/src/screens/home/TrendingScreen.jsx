import { EmptyTrending } from './EmptyTrending';
import { MaterialRow } from '../../components/documents/MaterialRow';
import { PagedList } from '../../components/PagedList';
import { useStudies } from '../../context';
import { useTrendingMaterials } from '../../queries/materials';
import { useStudiesLabel } from '../../queries/university';
import { Screen, TopBar } from '../../ui';

export function TrendingScreen() {
  const query = useTrendingMaterials(useStudies());
  const studiesLabel = useStudiesLabel();
  return (
    <Screen>
      <TopBar title="Trending this week" subtitle={studiesLabel || 'Every faculty and level'} />
      <PagedList
        query={query}
        renderItem={(material) => <MaterialRow material={material} />}
        emptyState={<EmptyTrending />}
      />
    </Screen>
  );
}
