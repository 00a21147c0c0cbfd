export function useMaterialAnswerKey(material) {
  return material.answerKey ?? null;
}
