import { buildUpload } from '../../../dev/fakes/api/uploads';
import {
  checkUploadSize,
  createUploadTarget,
  fitPhotoSize,
  getResendHref,
  MAX_UPLOAD_BYTES,
} from '../../src/lib/uploads';

describe('fitPhotoSize', () => {
  it.each([
    [3000, 4000, { width: 1200, height: 1600 }],
    [4032, 2268, { width: 1600, height: 900 }],
    [600, 800, { width: 600, height: 800 }],
  ])('fits %i by %i as %j', (width, height, expectedSize) => {
    expect(fitPhotoSize({ width, height })).toEqual(expectedSize);
  });
});

describe('checkUploadSize', () => {
  it('accepts exactly the limit', () => {
    expect(() => checkUploadSize(MAX_UPLOAD_BYTES)).not.toThrow();
  });

  it.each([
    [MAX_UPLOAD_BYTES + 1, 'file_too_large'],
    [0, 'empty_file'],
  ])('rejects %i bytes with %s', (sizeBytes, code) => {
    expect(() => checkUploadSize(sizeBytes)).toThrow(expect.objectContaining({ code }));
  });
});

describe('createUploadTarget', () => {
  it.each([
    ['the order of parameters', { type: 'note', courseCode: 'CSC 201' }],
    ['an empty parameter', { courseCode: 'CSC 201', type: 'note', title: '' }],
    ['an unknown parameter', { courseCode: 'CSC 201', type: 'note', source: 'link' }],
  ])('ignores %s', (_name, routeParams) => {
    const { href } = createUploadTarget('material', routeParams);

    expect(href).toBe('/uploads/new?courseCode=CSC%20201&type=note');
  });
});

describe('getResendHref', () => {
  const materialHref = '/uploads/new?courseCode=CSC%20201&type=note&sessionYear=2023%2F2024';

  it.each([
    [{ type: 'note' }, materialHref],
    [{ type: 'note', title: 'Heaps' }, `${materialHref}&title=Heaps`],
    [{ kind: 'solution' }, '/solutions/new?materialId=material-1'],
    [{ kind: 'solution', materialId: null, requestId: 'r1' }, '/solutions/new?requestId=r1'],
    [{ kind: 'solution', materialId: null }, null],
    [{ kind: 'answer_key' }, '/answer-keys/new?materialId=material-1'],
    [{ isTakenDown: true }, null],
    [{ status: 'pending' }, null],
  ])('maps a rejected upload with %j to %s', (fields, expectedHref) => {
    expect(getResendHref(buildUpload({ status: 'rejected', ...fields }))).toBe(expectedHref);
  });
});
