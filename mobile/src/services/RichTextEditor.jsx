import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { EnrichedTextInput } from 'react-native-enriched-html';

import { extractTextLines, hasUnsupportedTags, sanitizeHtml } from '../lib/richText';
import { useTheme } from '../ui/theme';
import { spacing, typography } from '../ui/tokens';

const COMMANDS_BY_FORMAT = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  underline: 'toggleUnderline',
  unorderedList: 'toggleUnorderedList',
  orderedList: 'toggleOrderedList',
};
const NO_MENTION_INDICATORS = [];

/** The native editors display a value as plain text unless `<html>` encloses it. */
function createEditorValue(html) {
  const sanitizedHtml = sanitizeHtml(html);
  return sanitizedHtml === '' ? '' : `<html>${sanitizedHtml}</html>`;
}

function createAppearanceProps(colors) {
  const listIndent = { marginLeft: spacing.md, gapWidth: spacing.md };
  return {
    cursorColor: colors.primary,
    placeholderTextColor: colors.muted,
    style: {
      ...typography.field,
      flex: 1,
      lineHeight: 24,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      color: colors.heading,
    },
    htmlStyle: {
      ul: { ...listIndent, bulletColor: colors.heading, bulletSize: 5 },
      ol: { ...listIndent, markerColor: colors.heading },
    },
  };
}

/**
 * An uncontrolled editor that fills its parent. `ref` exposes `focus()` and
 * `toggleFormat(format)`, and `onChangeFormats` receives the formats at the cursor.
 */
export function RichTextEditor({
  ref,
  label,
  placeholder,
  initialHtml,
  autoFocus,
  onChangeHtml,
  onChangeFormats,
}) {
  const { colors } = useTheme();
  const appearanceProps = useMemo(() => createAppearanceProps(colors), [colors]);
  const [defaultValue] = useState(() => createEditorValue(initialHtml));
  const inputRef = useRef(null);
  const hasBeenFocusedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    toggleFormat: (format) => inputRef.current[COMMANDS_BY_FORMAT[format]](),
  }));

  function recordFocus() {
    hasBeenFocusedRef.current = true;
  }

  function reportHtml({ nativeEvent: { value } }) {
    // The library can report an empty document before it has loaded `defaultValue`.
    if (!hasBeenFocusedRef.current && extractTextLines(sanitizeHtml(value)).length === 0) {
      return;
    }
    onChangeHtml(value);
    if (hasUnsupportedTags(value)) {
      inputRef.current.setValue(createEditorValue(value));
    }
  }

  function reportFormats({ nativeEvent }) {
    const formats = Object.keys(COMMANDS_BY_FORMAT);
    onChangeFormats(formats.filter((format) => nativeEvent[format].isActive));
  }

  return (
    <EnrichedTextInput
      {...appearanceProps}
      ref={inputRef}
      accessibilityLabel={label}
      placeholder={placeholder}
      defaultValue={defaultValue}
      autoFocus={autoFocus}
      linkRegex={null}
      mentionIndicators={NO_MENTION_INDICATORS}
      // The normalizer keeps the images of a pasted web page, and the editor then downloads them.
      useHtmlNormalizer={false}
      onFocus={recordFocus}
      onChangeHtml={reportHtml}
      onChangeState={reportFormats}
    />
  );
}
