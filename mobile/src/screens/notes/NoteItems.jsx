import { router } from 'expo-router';
import { View } from 'react-native';

import { NoteLink } from './NoteLink';
import { RichTextExcerpt } from '../../components/library/RichText';
import { formatDay } from '../../lib/dates';
import { summarizeNote } from '../../lib/notes';
import {
  createStylesHook,
  layoutStyles,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';

const STICKY_LIMITS = { maxLineCount: 4, maxCharacterCount: 100 };

function openNote(note) {
  router.navigate(`/notes/${note.id}`);
}

function StickyCard({ note }) {
  const styles = useStyles();
  return (
    <View style={styles.sticky}>
      <Touchable onPress={() => openNote(note)} style={styles.stickyContent}>
        <View>
          {note.title !== '' && (
            <Text variant="bodyStrong" color="onHighlight" numberOfLines={2}>
              {note.title}
            </Text>
          )}
          <RichTextExcerpt html={note.body} limits={STICKY_LIMITS} />
        </View>
        <Text variant="small" color="body">
          {formatDay(note.updatedAt)}
        </Text>
      </Touchable>
      <NoteLink note={note} pagePrefix="p." style={[styles.link, styles.stickyLink]} />
    </View>
  );
}

/** One row of the sticky grid. A row with fewer than `columnCount` stickies keeps their width. */
export function StickyRow({ stickies, columnCount }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.stickyRow}>
      {stickies.map((note, columnIndex) => (
        <StickyCard key={columnIndex} note={note} />
      ))}
      {stickies.length < columnCount && <View style={layoutStyles.fill} />}
    </Row>
  );
}

export function NoteRow({ note, query }) {
  const styles = useStyles();
  const { title, preview } = summarizeNote(note, query);
  return (
    <View>
      <Touchable onPress={() => openNote(note)} style={styles.noteContent}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {preview || formatDay(note.updatedAt)}
        </Text>
      </Touchable>
      <NoteLink note={note} style={styles.link} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stickyRow: { alignItems: 'stretch', paddingBottom: spacing.md },
  sticky: { flex: 1, minWidth: 0, borderRadius: radii.card, backgroundColor: colors.highlight },
  stickyContent: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: 14,
  },
  stickyLink: { paddingHorizontal: spacing.sm },
  noteContent: { minHeight: sizes.row, paddingVertical: spacing.md },
  link: { alignSelf: 'flex-start', marginTop: -spacing.lg },
}));
