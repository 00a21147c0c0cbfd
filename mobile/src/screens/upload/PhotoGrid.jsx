import { useState } from 'react';
import { View } from 'react-native';

import { PhotoPreview } from './PhotoPreview';
import { PhotoSheet } from './PhotoSheet';
import { createStylesHook, radii, Row, spacing, Text, Touchable } from '../../ui';

export function PhotoGrid({ editor }) {
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = editor.attachments.findIndex(({ id }) => id === selectedId);

  function openPhoto({ id }) {
    if (editor.error) {
      editor.clearError();
    }
    setSelectedId(id);
  }

  return (
    <Row isWrapping style={styles.grid}>
      {editor.attachments.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Edit page ${index + 1}`}
          onPress={() => openPhoto(photo)}
          style={styles.cell}
        >
          <PhotoPreview photo={photo} style={styles.preview} />
          <View style={styles.pageNumber}>
            <Text variant="caption" color="onPrimary">
              {index + 1}
            </Text>
          </View>
        </Touchable>
      ))}
      {selectedIndex !== -1 && (
        <PhotoSheet editor={editor} index={selectedIndex} onClose={() => setSelectedId(null)} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { margin: -spacing.xs },
  cell: { width: '33.33%', maxWidth: 140, padding: spacing.xs },
  preview: { aspectRatio: 3 / 4 },
  pageNumber: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    minWidth: 24,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.heading,
  },
}));
