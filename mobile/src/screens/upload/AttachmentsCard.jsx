import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { PhotoGrid } from './PhotoGrid';
import { TileButton, TileRow } from './TileButton';
import { getErrorText } from '../../lib/errorText';
import { formatBytes, formatCount } from '../../lib/format';
import { describeAttachments, hasPdf, MAX_PHOTO_COUNT, MAX_UPLOAD_BYTES } from '../../lib/uploads';
import { attachCameraPhoto, attachGalleryPhotos, attachPdf } from '../../operations/attachments';
import { discardAttachments } from '../../operations/uploadDrafts';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  IconTile,
  InlineMessage,
  LinkButton,
  ListRow,
  Row,
  RowCard,
  SectionHeader,
  Spinner,
  Text,
} from '../../ui';

const PHOTO_SOURCES = [
  { label: 'Camera', actionLabel: 'Use the camera', icon: Camera, operation: attachCameraPhoto },
  {
    label: 'Gallery',
    actionLabel: 'Pick from the gallery',
    icon: Images,
    operation: attachGalleryPhotos,
  },
];
const ALL_SOURCES = [
  ...PHOTO_SOURCES,
  { label: 'PDF', actionLabel: 'Choose a PDF', icon: FileText, operation: attachPdf },
];

function SourceButtons({ editor, sources }) {
  return (
    <TileRow>
      {sources.map(({ label, actionLabel, icon, operation }) => (
        <TileButton
          key={label}
          label={label}
          aria-label={actionLabel}
          icon={icon}
          isDisabled={editor.isBusy}
          onPress={() => editor.applyEdit(operation)}
        />
      ))}
    </TileRow>
  );
}

function EditStatus({ editor: { isBusy, error } }) {
  if (isBusy) {
    return (
      <Row gap="sm">
        <Spinner label="Preparing" />
        <Text variant="small">Preparing…</Text>
      </Row>
    );
  }
  return (
    <>
      <InlineMessage text={getErrorText(error)} />
      {error?.code === 'camera_permission_denied' && (
        <Button label="Open settings" variant="outlined" size="small" onPress={openSettings} />
      )}
    </>
  );
}

function EmptyCard({ editor }) {
  return (
    <Card>
      <Column>
        <SectionHeader title="Add the pages" />
        <Text variant="small">
          {`Up to ${MAX_PHOTO_COUNT} photos, or one PDF of up to ${formatBytes(MAX_UPLOAD_BYTES)}. Lay each page flat in good light.`}
        </Text>
      </Column>
      <SourceButtons editor={editor} sources={ALL_SOURCES} />
      <EditStatus editor={editor} />
    </Card>
  );
}

function PdfCard({ editor: { attachments, applyEdit } }) {
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={FileText} />}
        title={attachments[0].name}
        subtitle={describeAttachments(attachments)}
        trailing={
          <IconButton icon={X} label="Remove PDF" onPress={() => applyEdit(discardAttachments)} />
        }
      />
    </RowCard>
  );
}

function PhotosCard({ editor }) {
  const { attachments, applyEdit } = editor;
  const [isConfirming, setIsConfirming] = useState(false);

  function removeAllPhotos() {
    setIsConfirming(false);
    applyEdit(discardAttachments);
  }

  return (
    <Card>
      <Column>
        <SectionHeader
          title={describeAttachments(attachments)}
          action={<LinkButton label="Remove all" onPress={() => setIsConfirming(true)} />}
        />
        <Text variant="small">Tap a page to rotate, move or remove it.</Text>
      </Column>
      <PhotoGrid editor={editor} />
      {attachments.length < MAX_PHOTO_COUNT ? (
        <SourceButtons editor={editor} sources={PHOTO_SOURCES} />
      ) : (
        <Text variant="small">That's the most that one upload can hold.</Text>
      )}
      <EditStatus editor={editor} />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${formatCount(attachments.length, 'photo')}?`}
          message="Photos you took in Pastwise will be deleted. Those in your gallery stay there."
          confirmLabel="Remove photos"
          onConfirm={removeAllPhotos}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** `editor` is the result of `useAttachmentEditor`. */
export function AttachmentsCard({ editor }) {
  if (editor.attachments.length === 0) {
    return <EmptyCard editor={editor} />;
  }
  return hasPdf(editor.attachments) ? <PdfCard editor={editor} /> : <PhotosCard editor={editor} />;
}
