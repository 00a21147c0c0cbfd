import { useLocalSearchParams } from 'expo-router';

import { QueryBoundary } from '../../components/QueryStates';
import { formatDate } from '../../lib/dates';
import { useLegalDocument } from '../../queries/account';
import {
  Card,
  radii,
  Screen,
  ScrollArea,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Text,
  TopBar,
} from '../../ui';

function LegalSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={160} radius={radii.card} />
      <SkeletonBlock height={240} radius={radii.card} />
    </Skeleton>
  );
}

export function LegalScreen() {
  const { slug } = useLocalSearchParams();
  const query = useLegalDocument(slug);
  return (
    <Screen>
      <TopBar
        title={slug === 'privacy' ? 'Privacy notice' : 'Terms of use'}
        subtitle={query.data && `Updated ${formatDate(query.data.version)}`}
      />
      <QueryBoundary query={query} skeleton={<LegalSkeleton />}>
        {({ sections }) => (
          <ScrollArea>
            {sections.map(({ heading, paragraphs }) => (
              <Card key={heading}>
                <SectionHeader title={heading} />
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} selectable>
                    {paragraph}
                  </Text>
                ))}
              </Card>
            ))}
          </ScrollArea>
        )}
      </QueryBoundary>
    </Screen>
  );
}
