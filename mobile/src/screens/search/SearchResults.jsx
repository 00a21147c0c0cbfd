import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SearchResultRow } from './SearchResultRow';
import { SearchResultList } from '../../components/documents/SearchResultList';
import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { formatCount, joinDetails } from '../../lib/format';
import { buildHref } from '../../lib/routes';
import { useMaterialSearch } from '../../queries/materialSearch';
import {
  Button,
  EmptyState,
  IconTile,
  LinkButton,
  ListRow,
  Row,
  RowCard,
  sizes,
  spacing,
  Text,
} from '../../ui';

function formatResultCount({ status, materials, query }) {
  if (status === 'loading') {
    return 'Searching…';
  }
  if (materials.length === 0) {
    return null;
  }
  if (status !== 'loaded') {
    return formatCount(materials.length, 'download');
  }
  return query.hasNextPage
    ? `${materials.length}+ materials`
    : formatCount(materials.length, 'material');
}

function CourseResult({ course }) {
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={GraduationCap} />}
        title={`Everything for ${course.code}`}
        subtitle={joinDetails(course.title, formatCount(course.materialCount, 'material'))}
        onPress={() => router.navigate(`/courses/${course.id}`)}
      />
    </RowCard>
  );
}

export function SearchResults({ text, filters, onClearFilters }) {
  const listRef = useRef(null);
  const navigateWithAccount = useNavigateWithAccount();
  const search = useMaterialSearch(text, filters);
  const matchedCourse = search.status === 'loaded' ? search.query.data.matchedCourse : null;
  const hasFilters = Object.values(filters).some(Boolean);
  const prefill = { courseCode: matchedCourse?.code ?? filters.course, type: filters.type };

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [text, filters]);

  function openRequestForm() {
    const body = text.trim() ? `Looking for: ${text.trim()}` : null;
    navigateWithAccount(buildHref('/requests/new', { ...prefill, body }));
  }

  return (
    <SearchResultList
      ref={listRef}
      search={search}
      renderItem={(material) => <SearchResultRow material={material} />}
      header={
        <>
          <Row justify="space-between" style={styles.summary}>
            <Text variant="small" aria-live="polite">
              {formatResultCount(search)}
            </Text>
            {hasFilters && <LinkButton label="Clear filters" onPress={onClearFilters} />}
          </Row>
          {matchedCourse && <CourseResult course={matchedCourse} />}
        </>
      }
      footer={
        search.materials.length > 0 && (
          <RowCard>
            <ListRow
              leading={<IconTile icon={Hand} />}
              title="Not what you need?"
              subtitle="Ask other students for it"
              onPress={openRequestForm}
            />
          </RowCard>
        )
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message={`Try ${hasFilters ? 'fewer filters' : 'a course code'}, or ask other students for it.`}
        >
          <Button label="Ask for it" icon={Hand} onPress={openRequestForm} />
          <Button
            label="I have it. Upload it"
            variant="text"
            onPress={() => navigateWithAccount(buildHref('/uploads/new', prefill))}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, marginVertical: -spacing.md },
});
