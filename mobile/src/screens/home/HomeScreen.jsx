import { ContinueReading } from './ContinueReading';
import { MyCourses } from './MyCourses';
import { QuotaSummary } from './QuotaSummary';
import { TrendingCard } from './TrendingCard';
import { TabTitle } from '../../components/TabHeader';
import { useCurrentUser, useStudies } from '../../context';
import { getGreeting } from '../../lib/dates';
import { getFirstName } from '../../lib/text';
import { useTrendingMaterials } from '../../queries/materials';
import { useUsage } from '../../queries/usage';
import { GradientHeader, Screen, ScrollArea, StatusBarBackground } from '../../ui';

const TRENDING_COUNT = 5;

export function HomeScreen() {
  const displayName = useCurrentUser()?.displayName;
  const usageQuery = useUsage();
  const trendingQuery = useTrendingMaterials({ ...useStudies(), limit: TRENDING_COUNT });
  const greeting = displayName ? `${getGreeting()}, ${getFirstName(displayName)}` : getGreeting();
  return (
    <Screen statusBarStyle="light">
      <StatusBarBackground />
      <ScrollArea onRefresh={() => Promise.all([usageQuery.refetch(), trendingQuery.refetch()])}>
        <GradientHeader overlap={32}>
          <TabTitle title={greeting} variant="greeting" isOnGradient />
          <QuotaSummary query={usageQuery} />
        </GradientHeader>
        <ContinueReading />
        <MyCourses />
        <TrendingCard query={trendingQuery} />
      </ScrollArea>
    </Screen>
  );
}
