import { files } from './files';
import { fitPhotoSize, JPEG_MEDIA_TYPE, PDF_MEDIA_TYPE } from '../../mobile/src/lib/uploads';

const temporaryUris = [];

function createTemporaryUri(blob) {
  const uri = URL.createObjectURL(blob);
  temporaryUris.push(uri);
  return uri;
}

function openFileDialog(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      ...inputProperties,
      type: 'file',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...input.files]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function pickImages(inputProperties) {
  return (await openFileDialog({ ...inputProperties, accept: 'image/*' })).map(createTemporaryUri);
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

async function convertPhoto(uri, { quality, rotationDegrees }) {
  const image = await createImageBitmap(await readBlob(uri));
  const { width, height } = fitPhotoSize(image);
  const canvasSize = rotationDegrees % 180 === 0 ? [width, height] : [height, width];
  const canvas = new OffscreenCanvas(...canvasSize);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return createTemporaryUri(await canvas.convertToBlob({ type: JPEG_MEDIA_TYPE, quality }));
}

/** The `pickers` service on file inputs and a canvas. */
export const pickers = {
  async pickPdf() {
    const [file] = await openFileDialog({ accept: PDF_MEDIA_TYPE });
    return file ? { uri: createTemporaryUri(file), name: file.name, sizeBytes: file.size } : null;
  },
  capturePhoto: () => pickImages({ capture: 'environment' }),
  pickPhotos: () => pickImages({ multiple: true }),
  getPendingPhotos: async () => [],
  convertPhoto,
  createFilePart: async ({ path }) => readBlob(await files.getUri(path)),
  deleteTemporaryFiles: async () => temporaryUris.splice(0).forEach(URL.revokeObjectURL),
};
