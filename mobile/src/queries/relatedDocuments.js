import { useDocument } from './documents';
import { useMaterialAnswerKey } from './entitlements';
import { getMaterialId } from '../lib/documents';

/** Lists the material of `document`, its key and its solutions, without `document` itself. */
export function useRelatedDocuments(document) {
  const materialId = document && getMaterialId(document);
  const material = useDocument(materialId ? { kind: 'material', id: materialId } : null).data;
  const answerKey = useMaterialAnswerKey(material ?? {});
  if (!material) {
    return [];
  }
  return [
    material,
    ...(answerKey ? [{ ...answerKey, kind: 'key', material }] : []),
    ...(material.solutions ?? []).map((solution) => ({ ...solution, kind: 'solution' })),
  ].filter(({ id }) => id !== document.id);
}
