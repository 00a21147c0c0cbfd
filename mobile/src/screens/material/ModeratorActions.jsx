export function ModeratorActions() {
  return null;
}
