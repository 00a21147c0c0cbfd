import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';

import { IconButton, IconTile, ListRow } from '../../ui';

export function BookmarkRow({ bookmark: { page, label }, onPress, onEdit }) {
  const pageLabel = `Page ${page}`;
  return (
    <ListRow
      leading={<IconTile icon={Bookmark} />}
      title={label ?? pageLabel}
      subtitle={label && pageLabel}
      onPress={onPress}
      trailing={
        <IconButton
          icon={Pencil}
          label={`Edit bookmark on page ${page}`}
          color="muted"
          onPress={onEdit}
        />
      }
    />
  );
}
