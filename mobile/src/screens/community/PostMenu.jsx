import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';

import { ReportSheet } from '../../components/community/ReportSheet';
import { useRequireAccount } from '../../components/useRequireAccount';
import { getErrorText } from '../../lib/errorText';
import { useBlockUser } from '../../queries/blocks';
import { ActionSheet, ConfirmSheet } from '../../ui';

function BlockSheet({ user, onBlocked, onClose }) {
  const blockMutation = useBlockUser();

  function handleSuccess() {
    onClose();
    onBlocked(user.id);
  }

  return (
    <ConfirmSheet
      title={`Block ${user.name}?`}
      message="You won't see their requests or replies, and they won't be told. You can unblock them from your profile."
      confirmLabel="Block"
      isBusy={blockMutation.isPending}
      errorText={getErrorText(blockMutation.error)}
      onConfirm={() => blockMutation.mutate(user.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

/**
 * Reports a request, reply or solution, and reports or blocks its author. The menu is open while
 * `target`, a `{targetType, post}`, is set. Keep it mounted, so an action continues after sign-in.
 */
export function PostMenu({ target, onBlocked, onClose }) {
  const requireAccount = useRequireAccount();
  const [reportTarget, setReportTarget] = useState(null);
  const [userToBlock, setUserToBlock] = useState(null);

  function openReportSheet(targetType, targetId) {
    requireAccount(() => setReportTarget({ targetType, targetId }));
  }

  // A solution has no `authorId` once its author's account is deleted.
  function listActions({ targetType, post: { id, authorId, authorName } }) {
    return [
      {
        label: `Report this ${targetType}`,
        icon: Flag,
        onPress: () => openReportSheet(targetType, id),
      },
      authorId && {
        label: 'Report this student',
        icon: ShieldAlert,
        onPress: () => openReportSheet('user', authorId),
      },
      authorId && {
        label: 'Block this student',
        icon: Ban,
        tone: 'error',
        onPress: () => requireAccount(() => setUserToBlock({ id: authorId, name: authorName })),
      },
    ];
  }

  return (
    <>
      {target && (
        <ActionSheet
          title={target.post.authorName}
          actions={listActions(target)}
          onClose={onClose}
        />
      )}
      {reportTarget && <ReportSheet {...reportTarget} onClose={() => setReportTarget(null)} />}
      {userToBlock && (
        <BlockSheet user={userToBlock} onBlocked={onBlocked} onClose={() => setUserToBlock(null)} />
      )}
    </>
  );
}
