import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Upload from 'lucide-react-native/icons/upload';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { AboutSection } from './AboutSection';
import { AccountCard } from './AccountCard';
import { AccountDataSection, GuestDataSection } from './DataSection';
import { ModerationRow } from './ModerationRow';
import { PurchasesSection } from './PurchasesSection';
import { useCurrentUser, useIsModerator } from '../../context';
import { formatCount } from '../../lib/format';
import { useProfileRefresh } from '../../queries/account';
import { useStudiesLabel } from '../../queries/university';
import { useUnreadCounts } from '../../queries/unread';
import { CountBadge, IconTile, ListRow, RowCard, Screen, ScrollArea, TopBar } from '../../ui';

function UploadsRow() {
  const { uploadCount } = useUnreadCounts();
  return (
    <ListRow
      leading={<IconTile icon={Upload} />}
      title="My uploads"
      subtitle={
        uploadCount > 0
          ? formatCount(uploadCount, 'new decision')
          : 'What you shared, and its status'
      }
      trailing={uploadCount > 0 ? <CountBadge count={uploadCount} /> : undefined}
      onPress={() => router.navigate('/uploads')}
    />
  );
}

export function ProfileScreen() {
  const user = useCurrentUser();
  const isModerator = useIsModerator();
  const studiesLabel = useStudiesLabel();
  useProfileRefresh({ refetchOnMount: 'always' });
  return (
    <Screen>
      <TopBar title="Profile" />
      <ScrollArea>
        <AccountCard user={user} />
        <RowCard>
          <ListRow
            leading={<IconTile icon={GraduationCap} />}
            title="Faculty and level"
            subtitle={studiesLabel || 'Not set'}
            onPress={() => router.navigate('/profile/edit')}
          />
          {user && <UploadsRow />}
          {isModerator && <ModerationRow />}
          {user && (
            <ListRow
              leading={<IconTile icon={UserRoundX} />}
              title="Blocked students"
              onPress={() => router.navigate('/profile/blocked')}
            />
          )}
        </RowCard>
        <PurchasesSection />
        <AboutSection />
        {user ? <AccountDataSection /> : <GuestDataSection />}
      </ScrollArea>
    </Screen>
  );
}
