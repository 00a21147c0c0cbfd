import { useFormState } from 'react-hook-form';

import { AttachmentsCard } from './AttachmentsCard';
import { UploadProgress } from './UploadProgress';
import { UploadSuccess } from './UploadSuccess';
import { useAttachmentEditor } from './useAttachmentEditor';
import { useUploadSender } from './useUploadSender';
import { OnlineGate } from '../../components/Gates';
import { useAppStore, useCurrentUser } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { Button, InlineMessage, ScreenFooter, ScrollArea, Text } from '../../ui';

function Notice({ kind }) {
  const displayName = useCurrentUser()?.displayName;
  return (
    <Text variant="small" align="center">
      {kind === 'key'
        ? 'Pastwise removes its copy of the key from this phone when you leave this screen.'
        : `This will be credited to ${displayName}. Share only what you have the right to share, and cover names and matric numbers.`}
    </Text>
  );
}

/**
 * The form, progress and success states of an upload. `form` is a `useDraftForm` result, whose
 * values `buildFields` converts to the request's. `header` and `children` surround the files.
 */
export function UploadFlow({ target, form, buildFields, header, children }) {
  const editor = useAttachmentEditor(target);
  const sender = useUploadSender(target, form.discardDraft);
  const saveError = useAppStore('drafts', (state) => state.saveError);
  const hasInvalidField = Object.keys(useFormState({ control: form.control }).errors).length > 0;

  function applyEdit(operation, options) {
    sender.clearResult();
    editor.applyEdit(operation, options);
  }

  if (sender.isSent) {
    return <UploadSuccess kind={target.kind} />;
  }
  if (sender.isSending) {
    return <UploadProgress progress={sender.progress} onCancel={sender.cancelUpload} />;
  }
  return (
    <OnlineGate message="Uploading needs a connection. Your pages and details will be here when you reconnect.">
      <ScrollArea>
        {header}
        <AttachmentsCard editor={{ ...editor, applyEdit }} />
        {children}
        <Notice kind={target.kind} />
      </ScrollArea>
      <ScreenFooter>
        <InlineMessage
          text={
            hasInvalidField
              ? 'Some details are missing. Check the fields above.'
              : getErrorText(sender.error ?? saveError)
          }
        />
        <Button
          label="Send for review"
          size="large"
          isDisabled={editor.isBusy}
          onPress={form.handleSubmit((values) => sender.startUpload(buildFields(values)))}
        />
      </ScreenFooter>
    </OnlineGate>
  );
}
