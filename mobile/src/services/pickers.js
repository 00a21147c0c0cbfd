import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { files } from './files';
import { AppError } from '../lib/errors';
import { fitPhotoSize, PDF_MEDIA_TYPE } from '../lib/uploads';

const LIBRARY_CACHE_DIRECTORIES = [
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/ImagePicker',
];

// At quality 1 the picker copies a photo instead of compressing it.
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function listAssetUris(result) {
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

function createPermissionError(cause) {
  return new AppError('camera_permission_denied', 'a camera permission was denied', { cause });
}

async function capturePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw createPermissionError();
  }
  try {
    return listAssetUris(await launchCameraAsync(PHOTO_OPTIONS));
  } catch (error) {
    // Before Android 10, the library also asks for the storage permission.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? createPermissionError(error) : error;
  }
}

async function convertPhoto(uri, { quality, rotationDegrees }) {
  const context = ImageManipulator.manipulate(uri);
  let sourceImage;
  let outputImage;
  try {
    // The decoded image has its EXIF orientation applied, so these dimensions are upright.
    sourceImage = await context.renderAsync();
    context.resize(fitPhotoSize(sourceImage)).rotate(rotationDegrees);
    outputImage = await context.renderAsync();
    return (await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released or garbage collected.
    outputImage?.release();
    sourceImage?.release();
    context.release();
  }
}

/** Every URI is of a temporary file. A photo picker that is cancelled resolves with no URIs. */
export const pickers = {
  /** Resolves with `{uri, name, sizeBytes}`, or null when cancelled. */
  async pickPdf() {
    const { canceled, assets } = await getDocumentAsync({ type: PDF_MEDIA_TYPE });
    if (canceled) {
      return null;
    }
    // Some Android document providers report no size, so the copy is measured.
    const [{ uri, name }] = assets;
    return { uri, name, sizeBytes: new File(uri).size };
  },

  capturePhoto,

  /** The system's picker needs no permission. */
  pickPhotos: async (selectionLimit) =>
    listAssetUris(
      await launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    ),

  /** Resolves with the photos that a picker returned after Android had killed the app. */
  getPendingPhotos: async () => listAssetUris(await getPendingResultAsync()),

  /** Resolves with the URI of a JPEG that fits `fitPhotoSize`. `quality` runs from 0 to 1. */
  convertPhoto,

  /** Returns the value that React Native's `FormData` reads from a local file. */
  createFilePart: async ({ path, mediaType }) => ({
    uri: await files.getUri(path),
    name: 'upload',
    type: mediaType,
  }),

  async deleteTemporaryFiles() {
    await Promise.all(LIBRARY_CACHE_DIRECTORIES.map((path) => files.deleteDirectory(path)));
  },
};
