export function AddToCollectionSheet() {
  return null;
}
