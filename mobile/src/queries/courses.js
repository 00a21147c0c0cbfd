import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { CATALOGUE_QUERY_KEY } from '../api/queryKeys';
import { useAppStore, useDependencies } from '../context';
import { usePagedQuery } from './usePagedQuery';
import { pinCourse } from '../operations/pinCourse';

export function useCourseList(params, { isEnabled }) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: [...CATALOGUE_QUERY_KEY, 'courses', params],
    fetchPage: (cursor, signal) => api.listCourses({ ...params, cursor }, signal),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    enabled: isEnabled,
  });
}

/** A pinned course has `data` offline, and each response refreshes its saved copy. */
export function useCourse(courseId) {
  const dependencies = useDependencies();
  const { api, stores } = dependencies;
  const pinnedCourse = useAppStore('pinnedCourses', (state) => state.coursesById[courseId]);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...CATALOGUE_QUERY_KEY, 'course', courseId],
    queryFn: async () => {
      const course = await api.getCourse(courseId);
      if (courseId in stores.pinnedCourses.getState().coursesById) {
        pinCourse(dependencies, course);
      }
      return course;
    },
  });
  return { data: data ?? pinnedCourse, error, isFetching, refetch };
}
