import { useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

/** A text input that holds the HTML itself. A toggled format becomes the only active one. */
export function FakeRichTextEditor({ ref, label, initialHtml, onChangeHtml, onChangeFormats }) {
  useImperativeHandle(ref, () => ({
    focus() {},
    toggleFormat: (format) => onChangeFormats([format]),
  }));
  return <TextInput aria-label={label} defaultValue={initialHtml} onChangeText={onChangeHtml} />;
}
