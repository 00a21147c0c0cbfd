import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useDependencies } from '../../context';
import { useFileUri } from '../../queries/files';
import { createStylesHook, Icon } from '../../ui';

const HEIGHT_PER_WIDTH = 58 / 44;

function useThumbnailSource({ thumbnailKey, status }) {
  const { api } = useDependencies();
  const localPath = useAppStore('thumbnails', (state) => state.pathsByThumbnailKey[thumbnailKey]);
  const localUri = useFileUri(localPath);
  if (localPath) {
    return localUri ? { uri: localUri } : null;
  }
  if (!thumbnailKey) {
    return null;
  }
  const uri = api.getFileUrl(thumbnailKey);
  return status === 'approved' ? { uri } : { uri, headers: api.getHeaders() };
}

/** The first page of a document, or an icon until it loads. An answer key has only the icon. */
export function Thumbnail({ document, width = 44 }) {
  const styles = useStyles();
  const source = useThumbnailSource(document);
  const isKey = document.kind === 'key';
  const size = { width, height: width * HEIGHT_PER_WIDTH, borderRadius: width / 8 };
  return (
    <View aria-hidden style={[styles.frame, isKey && styles.keyFrame, size]}>
      <Icon
        icon={isKey ? KeyRound : FileText}
        size={width * 0.4}
        color={isKey ? 'officialKey' : 'icon'}
      />
      {source && (
        <Image
          source={source}
          recyclingKey={document.thumbnailKey}
          // The disk cache outlives sign-out, and an unapproved document is private.
          cachePolicy={document.status === 'approved' ? 'disk' : 'none'}
          contentPosition="top"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.background,
  },
  keyFrame: { borderColor: colors.officialKeyTint, backgroundColor: colors.officialKeyTint },
}));
