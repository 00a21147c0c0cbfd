export function ModerationRow() {
  return null;
}
