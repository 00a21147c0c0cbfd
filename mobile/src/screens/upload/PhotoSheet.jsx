import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useWindowDimensions } from 'react-native';

import { PhotoPreview } from './PhotoPreview';
import { TileButton, TileRow } from './TileButton';
import { getErrorText } from '../../lib/errorText';
import { movePhoto, removePhoto, rotatePhoto } from '../../operations/attachments';
import { InlineMessage, Sheet } from '../../ui';

const PREVIEW_HEIGHT_FRACTION = 0.55;

/** A large preview of the photo at `index`, with the controls that edit it. */
export function PhotoSheet({ editor, index, onClose }) {
  const { attachments, applyEdit, error } = editor;
  const { height } = useWindowDimensions();
  const photo = attachments[index];
  const { id } = photo;

  function removeAndClose() {
    onClose();
    applyEdit(removePhoto, { id });
  }

  return (
    <Sheet
      title={`Page ${index + 1} of ${attachments.length}`}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={getErrorText(error)} />
          <TileRow>
            <TileButton
              icon={ArrowLeft}
              label="Earlier"
              aria-label="Move earlier"
              isDisabled={index === 0}
              onPress={() => applyEdit(movePhoto, { id, toIndex: index - 1 })}
            />
            <TileButton
              icon={ArrowRight}
              label="Later"
              aria-label="Move later"
              isDisabled={index === attachments.length - 1}
              onPress={() => applyEdit(movePhoto, { id, toIndex: index + 1 })}
            />
            <TileButton
              icon={RotateCw}
              label="Rotate"
              onPress={() => applyEdit(rotatePhoto, { id })}
            />
            <TileButton icon={Trash} label="Remove" tone="error" onPress={removeAndClose} />
          </TileRow>
        </>
      }
    >
      <PhotoPreview photo={photo} style={{ height: height * PREVIEW_HEIGHT_FRACTION }} />
    </Sheet>
  );
}
