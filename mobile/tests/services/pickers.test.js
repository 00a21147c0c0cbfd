import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as imagePicker from 'expo-image-picker';

import { files } from '../../src/services/files';
import { pickers } from '../../src/services/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 4096 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('../../src/services/files', () => ({
  files: require('../../../dev/fakes/files').createFakeFiles(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const PHOTO_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };
const CONVERSION_OPTIONS = { quality: 0.65, rotationDegrees: 90 };

function mockManipulator() {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///output.jpg' }));
  const sourceImage = { width: 3000, height: 4000, release: jest.fn() };
  const outputImage = { saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    rotate: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(outputImage),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, sourceImage, outputImage };
}

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('pickPdf', () => {
  it('measures a file whose provider reports no size', async () => {
    const asset = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'exam.pdf' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await pickers.pickPdf()).toEqual({ ...asset, sizeBytes: 4096 });
  });

  it('resolves with null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickers.pickPdf()).toBeNull();
  });
});

describe('capturePhoto', () => {
  const permissionError = { code: 'camera_permission_denied' };

  it('resolves with the photo once the permission is granted', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

    expect(await pickers.capturePhoto()).toEqual([PHOTO_URI]);
  });

  it('does not open the camera after a refusal', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(pickers.capturePhoto()).rejects.toMatchObject(permissionError);

    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a refusal of the storage permission on Android 9', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(pickers.capturePhoto()).rejects.toMatchObject(permissionError);
  });
});

describe('pickPhotos', () => {
  it('opens an ordered selection without asking for a permission', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);

    await pickers.pickPhotos(7);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 7, orderedSelection: true }),
    );
    expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves with no URIs when cancelled', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickers.pickPhotos(20)).toEqual([]);
  });
});

describe('getPendingPhotos', () => {
  it.each([
    [PHOTO_RESULT, [PHOTO_URI]],
    [{ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed to parse the result' }, []],
    [null, []],
  ])('maps %j to %j', async (pendingResult, expectedUris) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await pickers.getPendingPhotos()).toEqual(expectedUris);
  });
});

describe('convertPhoto', () => {
  it('resizes, rotates and encodes a JPEG once', async () => {
    const { context, outputImage } = mockManipulator();

    const uri = await pickers.convertPhoto(PHOTO_URI, CONVERSION_OPTIONS);

    expect(uri).toBe('file:///output.jpg');
    expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(context.rotate).toHaveBeenCalledWith(90);
    expect(outputImage.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.65 }]]);
  });

  it('releases the native objects when encoding fails', async () => {
    const nativeObjects = mockManipulator();
    nativeObjects.outputImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(pickers.convertPhoto(PHOTO_URI, CONVERSION_OPTIONS)).rejects.toThrow('ENOSPC');

    for (const { release } of Object.values(nativeObjects)) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });
});

describe('createFilePart', () => {
  it('returns the URI, name and type that React Native requires', async () => {
    const attachment = { path: 'documents/drafts/1.jpg', mediaType: 'image/jpeg' };

    expect(await pickers.createFilePart(attachment)).toEqual({
      uri: await files.getUri(attachment.path),
      name: 'upload',
      type: 'image/jpeg',
    });
  });
});

describe('deleteTemporaryFiles', () => {
  it("deletes only the libraries' copies", async () => {
    for (const directory of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'other']) {
      await files.writeText(`cache/${directory}/file`, 'content');
    }

    await pickers.deleteTemporaryFiles();

    expect(files.listPaths()).toEqual(['cache/other/file']);
  });
});
