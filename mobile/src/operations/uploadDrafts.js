import { DRAFTS_DIRECTORY } from '../stores/drafts';
import { selectHasCompleteAccount } from '../stores/session';

export const ATTACHMENTS_DIRECTORY = `${DRAFTS_DIRECTORY}/attachments`;

const DRAFT_NAME_PREFIX = 'attachments:';
const PENDING_CAPTURE_DRAFT_NAME = 'pendingCapture';
const EMPTY_DRAFT = { attachments: [] };

function getDraftName(target) {
  return DRAFT_NAME_PREFIX + target.href;
}

/** Returns the `{attachments}` of `target`. `useDraftForm` saves its fields. */
export function selectUploadDraft({ draftsByName }, target) {
  return draftsByName[getDraftName(target)] ?? EMPTY_DRAFT;
}

/** Returns the drafts that have attachments, each with its `target`. */
export function selectUnsentDrafts({ draftsByName }) {
  return Object.entries(draftsByName)
    .filter(([name, draft]) => name.startsWith(DRAFT_NAME_PREFIX) && draft.attachments.length > 0)
    .map(([, draft]) => draft);
}

export function getUploadDraft({ stores }, target) {
  return selectUploadDraft(stores.drafts.getState(), target);
}

function listPaths(attachments) {
  return attachments.flatMap(({ path, sourcePath }) => (sourcePath ? [path, sourcePath] : [path]));
}

/** Replaces the attachments of `target`, and deletes the files that it no longer refers to. */
export async function saveAttachments(dependencies, target, attachments) {
  const { services, stores } = dependencies;
  const retainedPaths = listPaths(attachments);
  const unusedPaths = listPaths(getUploadDraft(dependencies, target).attachments).filter(
    (path) => !retainedPaths.includes(path),
  );
  if (attachments.length > 0) {
    stores.drafts.getState().saveDraft(getDraftName(target), { target, attachments });
  } else {
    stores.drafts.getState().removeDraft(getDraftName(target));
  }
  await Promise.all(unusedPaths.map((path) => services.files.deleteFile(path)));
}

export function discardAttachments(dependencies, target) {
  return saveAttachments(dependencies, target, []);
}

/** Returns the target whose photo picker is open, or was open when the process ended. */
export function getPendingCaptureTarget({ stores }) {
  return stores.drafts.getState().draftsByName[PENDING_CAPTURE_DRAFT_NAME] ?? null;
}

export function clearPendingCapture({ stores }) {
  stores.drafts.getState().removeDraft(PENDING_CAPTURE_DRAFT_NAME);
}

/** Saves `target` while `openPicker` runs, because Android may kill the app meanwhile. */
export async function trackPendingCapture(dependencies, target, openPicker) {
  const { drafts } = dependencies.stores;
  drafts.getState().saveDraft(PENDING_CAPTURE_DRAFT_NAME, target);
  try {
    await drafts.flushStore();
    return await openPicker();
  } finally {
    clearPendingCapture(dependencies);
  }
}

/** Returns the pending capture's target if the user can open its form, and otherwise null. */
export function getResumableCaptureTarget(dependencies) {
  const hasAccount = selectHasCompleteAccount(dependencies.stores.session.getState());
  return hasAccount ? getPendingCaptureTarget(dependencies) : null;
}

/**
 * Deletes the answer key files and unreferenced files that a killed process left, except those of
 * a resumable capture. The drafts must have loaded successfully, and no edit may be running.
 */
export async function pruneUploadDrafts(dependencies) {
  const { services, stores } = dependencies;
  const captureTarget = getResumableCaptureTarget(dependencies);
  for (const { target } of selectUnsentDrafts(stores.drafts.getState())) {
    if (target.kind === 'key' && target.href !== captureTarget?.href) {
      await discardAttachments(dependencies, target);
    }
  }
  // A kill between writing a file and saving its draft leaves an unreferenced file.
  if (selectUnsentDrafts(stores.drafts.getState()).length === 0) {
    await services.files.deleteDirectory(ATTACHMENTS_DIRECTORY);
  }
  if (captureTarget === null) {
    await services.pickers.deleteTemporaryFiles();
  }
}
