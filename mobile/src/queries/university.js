import { useQuery } from '@tanstack/react-query';

import { useAppStore, useDependencies, useStudies } from '../context';
import { formatLevel } from '../lib/materials';

/** A query whose last response is saved on the device, so that it has data offline. */
function useSavedQuery(name, fetchData) {
  const { stores } = useDependencies();
  const savedResponse = useAppStore('catalogue', (state) => state[name]);
  return useQuery({
    queryKey: [name],
    queryFn: async () => {
      const data = await fetchData();
      stores.catalogue.getState().saveResponse(name, data);
      return data;
    },
    initialData: savedResponse?.data,
    initialDataUpdatedAt: savedResponse?.fetchedAt,
  });
}

export function useUniversity() {
  return useSavedQuery('university', useDependencies().api.getUniversity);
}

export function useFaculties() {
  return useSavedQuery('faculties', useDependencies().api.listFaculties);
}

/** Returns the saved faculty and level as "Science, 200 level", or '' when neither is set. */
export function useStudiesLabel() {
  const { faculty, level } = useStudies();
  const facultyName = useFaculties().data?.items.find(({ id }) => id === faculty)?.name;
  return [facultyName, level && formatLevel(level)].filter(Boolean).join(', ');
}
