import Files from 'lucide-react-native/icons/files';

import { usePushWithAccount } from '../../components/useRequireAccount';
import { Button, EmptyState } from '../../ui';

export function EmptyTrending() {
  const pushWithAccount = usePushWithAccount();
  return (
    <EmptyState
      icon={Files}
      title="No papers here yet"
      message="Be the first to share a past question with your coursemates."
    >
      <Button label="Upload a paper" onPress={() => pushWithAccount('/uploads/new')} />
    </EmptyState>
  );
}
