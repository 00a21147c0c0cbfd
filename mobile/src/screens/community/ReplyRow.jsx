import { View } from 'react-native';

import { PostHeader, PostMenuButton } from '../../components/community/PostHeader';
import { MaterialRow } from '../../components/documents/MaterialRow';
import { Column, createStylesHook, radii, spacing, Text } from '../../ui';

function LinkedMaterial({ material }) {
  const styles = useStyles();
  return (
    <View style={styles.attachment}>
      {material ? (
        <MaterialRow material={material} />
      ) : (
        <Text variant="small" style={styles.padded}>
          The linked material is no longer in the catalogue.
        </Text>
      )}
    </View>
  );
}

export function ReplyRow({ reply, onOpenMenu }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.padded}>
      <PostHeader post={reply}>
        <PostMenuButton targetType="reply" post={reply} onOpenMenu={onOpenMenu} />
      </PostHeader>
      {reply.body !== '' && <Text>{reply.body}</Text>}
      {reply.materialId !== null && <LinkedMaterial material={reply.material} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  padded: { paddingVertical: spacing.md },
  attachment: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
