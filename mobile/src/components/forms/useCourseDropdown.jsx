import { useState } from 'react';

import { addEmptyOption } from './catalogueOptions';
import { useIsOnline } from '../../context';
import { searchCoursesOffline } from '../../lib/offlineSearch';
import { useCourseList } from '../../queries/courses';
import { useDownloadedMaterials } from '../../queries/downloadedDocuments';
import { useDebouncedValue } from '../../queries/useDebouncedValue';
import { Spinner, Text } from '../../ui';
import { loadNextPage } from '../PagedList';
import { RetryBanner } from '../QueryStates';

function renderStatus(query, courseCount) {
  if (query.isFetching) {
    return <Spinner label="Loading courses" />;
  }
  if (query.error) {
    return <RetryBanner error={query.error} onRetry={query.refetch} />;
  }
  return courseCount === 0 && <Text variant="small">No course matches. Check the code.</Text>;
}

/**
 * Returns the props that make a `Select` or `SelectChip` a searchable course picker. An option's
 * value is the course code, and `onChange(code, option)` finds the course at `option.course`.
 * `filters` may hold `faculty`, `department` and `level`. Offline, it lists downloaded courses.
 */
export function useCourseDropdown({ filters = {}, emptyOptionLabel } = {}) {
  const isOnline = useIsOnline();
  const downloadedMaterials = useDownloadedMaterials();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim()) || null;
  const query = useCourseList({ ...filters, q }, { isEnabled: isOpen && isOnline });

  const courses =
    isOnline && !query.isLoadingError
      ? (query.data?.items ?? [])
      : searchCoursesOffline(downloadedMaterials, text, filters);
  const options = courses.map((course) => ({
    value: course.code,
    label: course.code,
    description: course.title,
    course,
  }));

  return {
    options: emptyOptionLabel && text === '' ? addEmptyOption(emptyOptionLabel, options) : options,
    search: { value: text, onChangeText: setText, placeholder: 'Code or title' },
    status: renderStatus(query, courses.length),
    onEndReached: () => loadNextPage(query),
    onOpenChange: (nextIsOpen) => {
      setIsOpen(nextIsOpen);
      setText('');
    },
  };
}
