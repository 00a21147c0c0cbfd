import { router } from 'expo-router';

import { MaterialRow } from '../../components/documents/MaterialRow';
import { useMaterialList } from '../../queries/materials';
import { LinkButton, RowCard } from '../../ui';

const MAX_ROW_COUNT = 3;

/** Shows what the catalogue already holds for a request that is being written. */
export function MatchingMaterials({ courseCode, type, sessionYear }) {
  const { data, isPlaceholderData } = useMaterialList(
    { course: courseCode, type, sessionYear },
    { isEnabled: Boolean(courseCode) },
  );
  if (isPlaceholderData || !data?.items.length) {
    return null;
  }
  const [{ courseId }] = data.items;
  return (
    <RowCard
      title="Already in the catalogue"
      action={
        data.items.length > MAX_ROW_COUNT && (
          <LinkButton label="See all" onPress={() => router.navigate(`/courses/${courseId}`)} />
        )
      }
    >
      {data.items.slice(0, MAX_ROW_COUNT).map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
    </RowCard>
  );
}
