import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { getErrorText } from '../../lib/errorText';
import { exportAccountData } from '../../operations/exportAccountData';
import { eraseDeviceData, signOut } from '../../operations/session';
import { useOperation } from '../../queries/useOperation';
import { ConfirmSheet, goHome, IconTile, InlineMessage, ListRow, RowCard, Spinner } from '../../ui';

/** A row that runs `mutation` after a confirmation. */
function ConfirmedRow({ icon, tone, title, mutation, confirmation }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        titleColor={tone}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          isBusy={mutation.isPending}
          errorText={getErrorText(mutation.error)}
          onConfirm={mutation.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ExportRow() {
  const dataExport = useOperation(exportAccountData);
  return (
    <ListRow
      leading={<IconTile icon={FileDown} />}
      title="Export my data"
      subtitle="A copy of everything our server holds on you"
      trailing={dataExport.isPending ? <Spinner label="Exporting" /> : undefined}
      isDisabled={dataExport.isPending}
      onPress={dataExport.mutate}
    >
      {dataExport.isError && <InlineMessage text={getErrorText(dataExport.error)} />}
    </ListRow>
  );
}

export function AccountDataSection() {
  return (
    <RowCard title="Your account">
      <ExportRow />
      <ConfirmedRow
        icon={LogOut}
        title="Sign out"
        mutation={useOperation(signOut)}
        confirmation={{
          title: 'Sign out?',
          message:
            'Your library stays on this phone: downloads, notes, bookmarks and collections. Downloaded official keys and unsent drafts are removed.',
          confirmLabel: 'Sign out',
          confirmVariant: 'primary',
        }}
      />
      <ListRow
        leading={<IconTile icon={Trash} tone="error" />}
        title="Delete account"
        titleColor="error"
        onPress={() => router.navigate('/profile/delete-account')}
      />
    </RowCard>
  );
}

export function GuestDataSection() {
  return (
    <RowCard>
      <ConfirmedRow
        icon={Trash}
        tone="error"
        title="Erase data on this phone"
        mutation={useOperation(eraseDeviceData, { onSuccess: () => goHome() })}
        confirmation={{
          title: 'Erase everything?',
          message:
            "This removes your downloads, notes, bookmarks, collections and reading progress from this phone. It can't be undone.",
          confirmLabel: 'Erase everything',
        }}
      />
    </RowCard>
  );
}
