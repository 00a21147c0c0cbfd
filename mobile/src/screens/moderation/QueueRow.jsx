import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { Thumbnail } from '../../components/documents/Thumbnail';
import { formatAge } from '../../lib/dates';
import { describeItem, formatItemKind, getItemDocument } from '../../lib/moderation';
import { getReviewHref } from '../../lib/routes';
import { Badge, IconTile, ListRow, Row, Text } from '../../ui';

const TONES_BY_KIND = { report: 'error', answer_key: 'officialKey' };

export function QueueRow({ item, queueKind }) {
  const document = getItemDocument(item);
  const tone = TONES_BY_KIND[item.kind];
  return (
    <ListRow
      {...describeItem(item)}
      leading={
        document ? (
          <Thumbnail document={document} />
        ) : (
          <IconTile icon={item.report ? Flag : GraduationCap} tone={tone} size={44} />
        )
      }
      onPress={() => router.navigate(getReviewHref(item.id, queueKind))}
    >
      <Row gap="sm" isWrapping>
        <Badge label={formatItemKind(item)} tone={tone} />
        <Text variant="small">{formatAge(item.createdAt)}</Text>
      </Row>
    </ListRow>
  );
}
