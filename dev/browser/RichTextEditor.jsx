export function RichTextEditor() {
  return null;
}
