import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '../../queries/files';
import { createStylesHook, radii } from '../../ui';

/** The JPEG that will be sent, uncropped. `style` sets the size. */
export function PhotoPreview({ photo, style }) {
  const styles = useStyles();
  const uri = useFileUri(photo.path);
  return (
    <View style={[styles.frame, style]}>
      {/* The default disk cache would keep a copy of an answer key's pages. */}
      <Image
        source={uri}
        cachePolicy="none"
        contentFit="contain"
        alt=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
