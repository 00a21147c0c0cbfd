import Files from 'lucide-react-native/icons/files';

import { useNavigateWithAccount } from '../../components/useRequireAccount';
import { Button, EmptyState } from '../../ui';

export function EmptyTrending() {
  const navigateWithAccount = useNavigateWithAccount();
  return (
    <EmptyState
      icon={Files}
      title="No papers here yet"
      message="Be the first to share a past question with your coursemates."
    >
      <Button label="Upload a paper" onPress={() => navigateWithAccount('/uploads/new')} />
    </EmptyState>
  );
}
