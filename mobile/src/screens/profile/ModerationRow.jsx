import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { sumQueueCounts } from '../../lib/moderation';
import { useModerationQueue } from '../../queries/moderation';
import { CountBadge, IconTile, ListRow } from '../../ui';

export function ModerationRow() {
  const itemCount = sumQueueCounts(useModerationQueue().data?.counts ?? {});
  return (
    <ListRow
      leading={<IconTile icon={ShieldCheck} />}
      title="Moderation queue"
      subtitle={itemCount > 0 ? `${itemCount} waiting for a decision` : 'Uploads, keys and reports'}
      trailing={itemCount > 0 ? <CountBadge count={itemCount} /> : undefined}
      onPress={() => router.navigate('/moderation')}
    />
  );
}
