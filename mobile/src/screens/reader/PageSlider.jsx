import Slider from '@react-native-community/slider';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layoutStyles, Row, sizes, spacing, Text, useTheme } from '../../ui';

const MARKER_SIZE = 12;

function BookmarkMarkers({ bookmarks, pageCount }) {
  return (
    <View style={styles.markers}>
      {bookmarks
        .filter(({ page }) => page <= pageCount)
        .map(({ page }) => (
          <View
            key={page}
            testID="bookmark-marker"
            style={[styles.marker, { left: `${(100 * (page - 1)) / (pageCount - 1)}%` }]}
          >
            <Icon icon={Bookmark} size={MARKER_SIZE} color="primary" isFilled />
          </View>
        ))}
    </View>
  );
}

/** While dragged, it names the page and bookmark under the thumb. The page changes on release. */
export function PageSlider({ page, pageCount, bookmarks, onChange }) {
  const { colors } = useTheme();
  const [draggedPage, setDraggedPage] = useState(null);
  const displayedPage = draggedPage ?? page;
  const bookmarkLabel = bookmarks.find((bookmark) => bookmark.page === displayedPage)?.label;

  function handleValueChange(value) {
    const targetPage = Math.round(value);
    if (draggedPage !== null) {
      setDraggedPage(targetPage);
    } else if (targetPage !== page) {
      // A screen reader changes the value without the sliding events.
      onChange(targetPage);
    }
  }

  return (
    <View style={styles.container}>
      <Row gap="md" style={styles.labels}>
        <Text variant="smallStrong">{`${displayedPage} of ${pageCount}`}</Text>
        <Text
          variant="small"
          color="primary"
          align="right"
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {bookmarkLabel}
        </Text>
      </Row>
      {pageCount > 1 && (
        <View>
          <BookmarkMarkers bookmarks={bookmarks} pageCount={pageCount} />
          <Slider
            accessibilityLabel="Page"
            value={page}
            minimumValue={1}
            maximumValue={pageCount}
            step={1}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.fieldBorder}
            thumbTintColor={colors.primary}
            onSlidingStart={() => setDraggedPage(page)}
            onValueChange={handleValueChange}
            onSlidingComplete={(value) => {
              setDraggedPage(null);
              onChange(Math.round(value));
            }}
            style={styles.slider}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  labels: { paddingTop: spacing.sm },
  slider: { height: sizes.touchTarget },
  markers: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
});
