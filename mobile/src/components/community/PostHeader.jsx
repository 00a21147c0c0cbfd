import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../context';
import { formatAge } from '../../lib/dates';
import { Avatar, IconButton, layoutStyles, Row, Text } from '../../ui';

/** The author and age of a request or a reply. `children` go at the end of the row. */
export function PostHeader({ post, children }) {
  return (
    <Row gap="md">
      <Avatar name={post.authorName} />
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {post.authorName}
        </Text>
        <Text variant="small">{formatAge(post.createdAt)}</Text>
      </View>
      {children}
    </Row>
  );
}

/** Passes a `PostMenu` target to `onOpenMenu`. It renders nothing for the user's own post. */
export function PostMenuButton({ targetType, post, onOpenMenu }) {
  if (useCurrentUser()?.id === post.authorId) {
    return null;
  }
  return (
    <IconButton
      icon={Ellipsis}
      label={`Options for ${post.authorName}'s ${targetType}`}
      color="muted"
      onPress={() => onOpenMenu({ targetType, post })}
      style={styles.menuButton}
    />
  );
}

const styles = StyleSheet.create({ menuButton: { marginRight: -10 } });
