import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';

import { Badge } from '../../ui';

const BADGES_BY_STATUS = {
  pending: { label: 'Pending', tone: 'pending', icon: Clock },
  approved: { label: 'Approved', tone: 'success', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'error', icon: CircleX },
};

export function StatusBadge({ status }) {
  return <Badge {...BADGES_BY_STATUS[status]} />;
}

export function OfficialKeyBadge() {
  return <Badge label="Official key" tone="officialKey" icon={KeyRound} />;
}

export function DownloadedBadge() {
  return <Badge label="Downloaded" tone="success" icon={CircleCheck} />;
}
