import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DocumentPickerSheet } from '../../components/documents/DocumentPickerSheet';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useHasCompleteAccount } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { joinDetails } from '../../lib/format';
import { MAX_REPLY_BODY_LENGTH } from '../../lib/formLimits';
import { formatMaterialTitle } from '../../lib/materials';
import { usePostReply } from '../../queries/requests';
import {
  Banner,
  Button,
  IconButton,
  InlineMessage,
  layoutStyles,
  Row,
  ScreenFooter,
  sizes,
  Spinner,
  TextBox,
} from '../../ui';

const EMPTY_REPLY = { body: '', link: null };

function buildLink(material) {
  return {
    materialId: material.id,
    label: joinDetails(formatMaterialTitle(material), material.sessionYear),
  };
}

function SendButton({ isBusy, ...buttonProps }) {
  return isBusy ? (
    <View style={styles.spinner}>
      <Spinner label="Sending" />
    </View>
  ) : (
    <IconButton {...buttonProps} icon={SendHorizontal} label="Send reply" color="primary" />
  );
}

function ReplyForm({ request, onSent }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, discardDraft } = useDraftForm(`reply:${request.id}`, EMPTY_REPLY);
  const { value: body, onChange: setBody } = useController({ control, name: 'body' }).field;
  const { value: link, onChange: setLink } = useController({ control, name: 'link' }).field;
  const { mutate, isPending, error } = usePostReply(request.id, { onSuccess: discardDraft });
  const content = { body: body.trim(), materialId: link?.materialId ?? null };
  return (
    <>
      <InlineMessage text={getErrorText(error)} />
      {link && (
        <Banner
          tone="primary"
          icon={Paperclip}
          text={link.label}
          action={<IconButton icon={X} label="Remove the link" onPress={() => setLink(null)} />}
        />
      )}
      <Row gap="xs" style={styles.inputRow}>
        <IconButton
          icon={Paperclip}
          label="Link a material"
          onPress={() => setIsPickerOpen(true)}
        />
        <View style={layoutStyles.fill}>
          <TextBox
            label="Reply"
            placeholder="Write a reply"
            value={body}
            onChangeText={setBody}
            multiline
            rows={body === '' ? 1 : undefined}
            maxLength={MAX_REPLY_BODY_LENGTH}
            readOnly={isPending}
            inputStyle={styles.input}
          />
        </View>
        <SendButton
          isBusy={isPending}
          isDisabled={content.body === '' && !link}
          onPress={() => mutate(content, { onSuccess: onSent })}
        />
      </Row>
      {isPickerOpen && (
        <DocumentPickerSheet
          title="Link a material"
          initialTab="search"
          initialSearchText={request.courseCode}
          onPick={(material) => setLink(buildLink(material))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The footer of a thread. `onSent` receives the posted reply. */
export function ReplyComposer({ request, onSent }) {
  const hasAccount = useHasCompleteAccount();
  if (request.state === 'closed') {
    return (
      <ScreenFooter>
        <InlineMessage tone="muted" text={getErrorText({ code: 'request_closed' })} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {hasAccount ? (
        <ReplyForm request={request} onSent={onSent} />
      ) : (
        <Button
          label="Sign in to reply"
          variant="tinted"
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: 'flex-end', marginHorizontal: -10 },
  input: { minHeight: sizes.touchTarget, maxHeight: 120, paddingVertical: 11 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
