import { useCallback, useEffect } from 'react';

import { useAppStore, useDependencies } from '../../context';
import { attachPendingPhotos, editAttachments } from '../../operations/attachments';
import {
  discardAttachments,
  getPendingCaptureTarget,
  selectUploadDraft,
} from '../../operations/uploadDrafts';
import { useOperation } from '../../queries/useOperation';

// Mutations that share a scope run one at a time.
const MUTATION_OPTIONS = { scope: { id: 'attachments' } };

/**
 * Returns the attachments of `target`, and `applyEdit(operation, options)`, which queues an
 * operation of `operations/attachments`. The identity of `target` must be stable.
 */
export function useAttachmentEditor(target) {
  const dependencies = useDependencies();
  const { attachments } = useAppStore('drafts', (state) => selectUploadDraft(state, target));
  const { mutate, reset, error, isPending } = useOperation(editAttachments, MUTATION_OPTIONS);
  const applyEdit = useCallback(
    (operation, options) => mutate({ operation, target, options }),
    [mutate, target],
  );

  useEffect(() => {
    if (getPendingCaptureTarget(dependencies)?.href === target.href) {
      applyEdit(attachPendingPhotos);
    }
    // An answer key is paid content, so its files last only as long as its form.
    return target.kind === 'key' ? () => applyEdit(discardAttachments) : undefined;
  }, [applyEdit, dependencies, target]);

  return { attachments, applyEdit, error, clearError: reset, isBusy: isPending };
}
