import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Underline from 'lucide-react-native/icons/underline';
import { useRef, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SaveErrorBanner } from './SaveErrorBanner';
import { useDependencies } from '../../context';
import {
  Button,
  createStylesHook,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../ui';

const FORMATS = [
  { format: 'bold', label: 'Bold', icon: Bold },
  { format: 'italic', label: 'Italic', icon: Italic },
  { format: 'underline', label: 'Underline', icon: Underline },
  { format: 'unorderedList', label: 'Bulleted list', icon: List },
  { format: 'orderedList', label: 'Numbered list', icon: ListOrdered },
];

function FormatButtons({ activeFormats, onToggle }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {FORMATS.map(({ format, label, icon }) => {
        const isActive = activeFormats.includes(format);
        return (
          <IconButton
            key={format}
            role="checkbox"
            aria-checked={isActive}
            icon={icon}
            label={label}
            color={isActive ? 'primary' : 'body'}
            style={isActive && styles.activeFormat}
            onPress={() => onToggle(format)}
          />
        );
      })}
    </ScrollView>
  );
}

/**
 * A note's title and body above the format toolbar. `autoFocusField` is "title", "body" or
 * undefined, and `children` go between the body and the toolbar.
 */
export function NoteEditor({ note, autoFocusField, isHighlighted, onChange, onDone, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { RichTextEditor } = useDependencies().services;
  const editorRef = useRef(null);
  const [activeFormats, setActiveFormats] = useState([]);

  function finishEditing() {
    // React Native's Keyboard.dismiss() affects only its own TextInput.
    KeyboardController.dismiss();
    onDone();
  }

  return (
    <>
      <View style={[styles.content, isHighlighted && styles.highlightedContent]}>
        <SaveErrorBanner storeName="notes" />
        <TextInput
          aria-label="Title"
          placeholder="Title"
          placeholderTextColor={colors.muted}
          value={note.title}
          onChangeText={(title) => onChange({ title })}
          autoFocus={autoFocusField === 'title'}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => editorRef.current.focus()}
          style={styles.title}
        />
        <RichTextEditor
          ref={editorRef}
          label="Note text"
          placeholder="Write something to remember"
          initialHtml={note.body}
          autoFocus={autoFocusField === 'body'}
          onChangeHtml={(body) => onChange({ body })}
          onChangeFormats={setActiveFormats}
        />
      </View>
      {children}
      <Row style={styles.toolbar}>
        <FormatButtons
          activeFormats={activeFormats}
          onToggle={(format) => editorRef.current.toggleFormat(format)}
        />
        <Button label="Done" size="small" onPress={finishEditing} />
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, backgroundColor: colors.surface },
  highlightedContent: { backgroundColor: colors.highlight },
  title: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  toolbar: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeFormat: { borderRadius: radii.control, backgroundColor: colors.primaryTint },
}));
