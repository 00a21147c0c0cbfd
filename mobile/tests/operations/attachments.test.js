import { buildUser } from '../../../dev/fakes/fixtures';
import { createUploadTarget, MAX_UPLOAD_BYTES } from '../../src/lib/uploads';
import {
  attachCameraPhoto,
  attachGalleryPhotos,
  attachPdf,
  editAttachments,
  movePhoto,
  removePhoto,
  rotatePhoto,
} from '../../src/operations/attachments';
import { signOut } from '../../src/operations/session';
import {
  ATTACHMENTS_DIRECTORY,
  getResumableCaptureTarget,
  getUploadDraft,
} from '../../src/operations/uploadDrafts';
import {
  failStoreReads,
  launchDependencies,
  relaunchDependencies,
  stallCall,
} from '../support/dependencies';
import { listDocumentPaths } from '../support/documents';

const MATERIAL_TARGET = createUploadTarget('material');
const KEY_TARGET = createUploadTarget('key', { materialId: 'material-1' });

let dependencies;
let pickers;

beforeEach(async () => {
  dependencies = await launchDependencies({ user: buildUser() });
  pickers = dependencies.services.pickers;
});

function applyEdit(operation, options) {
  return editAttachments(dependencies, { operation, target: MATERIAL_TARGET, options });
}

function applyKeyEdit(operation) {
  return editAttachments(dependencies, { operation, target: KEY_TARGET });
}

function listAttachments(target = MATERIAL_TARGET) {
  return getUploadDraft(dependencies, target).attachments;
}

async function restartApp() {
  dependencies = await relaunchDependencies(dependencies);
}

describe('attaching a PDF', () => {
  it('keeps one copy across a restart', async () => {
    await applyEdit(attachPdf);

    await restartApp();

    expect(listAttachments()).toMatchObject([{ name: 'exam.pdf' }]);
    expect(listDocumentPaths(dependencies)).toEqual([listAttachments()[0].path]);
  });

  it('attaches nothing when the picker is cancelled', async () => {
    pickers.pickPdf = async () => null;

    await applyEdit(attachPdf);

    expect(listAttachments()).toEqual([]);
  });

  it('rejects an oversized file and keeps no copy', async () => {
    const pickedFile = await pickers.pickPdf();
    pickers.pickPdf = async () => ({ ...pickedFile, sizeBytes: MAX_UPLOAD_BYTES + 1 });

    await expect(applyEdit(attachPdf)).rejects.toMatchObject({ code: 'file_too_large' });

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('rejects with save_failed when the disk is full', async () => {
    jest.spyOn(dependencies.services.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(applyEdit(attachPdf)).rejects.toMatchObject({ code: 'save_failed' });
  });
});

describe('attaching photos', () => {
  it('limits the gallery selection to the remaining count', async () => {
    await applyEdit(attachCameraPhoto);
    jest.spyOn(pickers, 'pickPhotos');

    await applyEdit(attachGalleryPhotos);

    expect(pickers.pickPhotos).toHaveBeenCalledWith(19);
  });

  it('keeps the first 20 of 21 photos and reports the limit', async () => {
    const [uri] = await pickers.capturePhoto();
    pickers.pickPhotos = async () => Array(21).fill(uri);

    await expect(applyEdit(attachGalleryPhotos)).rejects.toMatchObject({ code: 'too_many_files' });

    expect(listAttachments()).toHaveLength(20);
  });

  it('keeps the other photos when one cannot be decoded', async () => {
    jest.spyOn(pickers, 'convertPhoto').mockRejectedValueOnce(new Error('decoding failed'));

    const result = applyEdit(attachGalleryPhotos);

    await expect(result).rejects.toMatchObject({ code: 'photo_unreadable' });
    expect(listAttachments()).toHaveLength(1);
  });
});

describe('editing photos', () => {
  it('encodes each rotation from the same source at quality 65', async () => {
    await applyEdit(attachCameraPhoto);
    const [{ id, sourcePath }] = listAttachments();
    const sourceUri = await dependencies.services.files.getUri(sourcePath);
    jest.spyOn(pickers, 'convertPhoto');

    await applyEdit(rotatePhoto, { id });
    await applyEdit(rotatePhoto, { id });

    expect(pickers.convertPhoto.mock.calls).toEqual([
      [sourceUri, { quality: 0.65, rotationDegrees: 90 }],
      [sourceUri, { quality: 0.65, rotationDegrees: 180 }],
    ]);
  });

  it('deletes the previous output after a rotation', async () => {
    await applyEdit(attachCameraPhoto);

    await applyEdit(rotatePhoto, listAttachments()[0]);

    const [{ sourcePath, path }] = listAttachments();
    expect(listDocumentPaths(dependencies)).toEqual([sourcePath, path]);
  });

  it('moves a photo to an index', async () => {
    await applyEdit(attachGalleryPhotos);
    const [firstPhoto, secondPhoto] = listAttachments();

    await applyEdit(movePhoto, { id: secondPhoto.id, toIndex: 0 });

    expect(listAttachments()).toEqual([secondPhoto, firstPhoto]);
  });

  it('deletes only the files of a removed photo', async () => {
    await applyEdit(attachGalleryPhotos);
    const [firstPhoto, secondPhoto] = listAttachments();

    await applyEdit(removePhoto, firstPhoto);

    expect(listDocumentPaths(dependencies)).toEqual([secondPhoto.sourcePath, secondPhoto.path]);
  });
});

describe('sign-out', () => {
  it('discards a photo whose conversion finishes later', async () => {
    const { convertPhoto } = pickers;
    jest.spyOn(pickers, 'convertPhoto').mockImplementationOnce(async () => {
      await signOut(dependencies);
      return convertPhoto();
    });

    await applyEdit(attachGalleryPhotos);

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('deletes every attachment', async () => {
    await applyEdit(attachGalleryPhotos);

    await signOut(dependencies);

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });
});

describe('a restart', () => {
  it('keeps the target of an interrupted capture', async () => {
    pickers.capturePhoto = stallCall;
    applyEdit(attachCameraPhoto);

    await restartApp();

    expect(getResumableCaptureTarget(dependencies)).toEqual(MATERIAL_TARGET);
  });

  it('keeps no target of a finished capture', async () => {
    await applyEdit(attachCameraPhoto);

    await restartApp();

    expect(getResumableCaptureTarget(dependencies)).toBeNull();
  });

  it('deletes an unreferenced file once no draft remains', async () => {
    await dependencies.services.files.writeText(`${ATTACHMENTS_DIRECTORY}/orphan.jpg`, 'content');

    await restartApp();

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('deletes no attachment when the drafts store is unreadable', async () => {
    await applyEdit(attachPdf);
    const [{ path }] = listAttachments();
    failStoreReads(dependencies, 'drafts');

    await restartApp();

    expect(listDocumentPaths(dependencies)).toEqual([path]);
  });

  it('deletes the files of an answer key', async () => {
    await applyKeyEdit(attachPdf);

    await restartApp();

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('keeps the earlier pages of an answer key whose capture was interrupted', async () => {
    await applyKeyEdit(attachCameraPhoto);
    pickers.capturePhoto = stallCall;
    applyKeyEdit(attachCameraPhoto);

    await restartApp();

    expect(listAttachments(KEY_TARGET)).toHaveLength(1);
  });
});
