import { act, screen } from 'expo-router/testing-library';

import { buildUpload } from '../../../dev/fakes/api/uploads';
import { buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { deferResponse, rejectWithCode, stallCall } from '../support/dependencies';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  selectOption,
  setIsOnline,
} from '../support/renderApp';
import { stallUpload } from '../support/uploads';

const PREFILLED_URL = '/uploads/new?courseCode=CSC%20201&type=test&sessionYear=2022%2F2023';
const KEY_URL = '/answer-keys/new?materialId=material-1';
const MODERATOR = buildUser({ role: 'moderator' });

function renderSignedIn(url, api) {
  return renderApp(url, { user: buildUser(), api });
}

async function sendPdf() {
  await pressControl('Choose a PDF');
  await pressControl('Send for review');
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('the material form', () => {
  it('sends the details that the route prefilled', async () => {
    const { api } = await renderSignedIn(`${PREFILLED_URL}&requestId=request-1`);

    await sendPdf();

    expect(api.uploadMaterial.mock.lastCall[0].fields).toEqual({
      courseCode: 'CSC 201',
      type: 'test',
      sessionYear: '2022/2023',
      title: '',
      requestId: 'request-1',
    });
  });

  it('names each missing detail', async () => {
    await renderSignedIn('/uploads/new?sessionYear=2023%2F2025');

    await sendPdf();

    expect(screen.getByText('Choose the course.')).toBeVisible();
    expect(screen.getByText('Choose the session.')).toBeVisible();
  });

  it('requires a file', async () => {
    await renderSignedIn(PREFILLED_URL);

    await pressControl('Send for review');

    expect(screen.getByText('Add a PDF or photos of the pages first.')).toBeVisible();
  });

  it('narrows the courses by faculty and level', async () => {
    const { api } = await renderSignedIn('/uploads/new');

    await selectOption('Faculty', 'Science');
    await selectOption('Level', '200 level');
    await pressControl('Course');

    expect(api.listCourses.mock.lastCall[0]).toMatchObject({ faculty: 'faculty-1', level: 200 });
  });

  it('fills faculty, department and level from the course', async () => {
    await renderSignedIn('/uploads/new');

    await selectOption('Course', /CSC 201/);

    expect(await findButton('Faculty: Science')).toBeVisible();
    expect(await findButton('Department: Computer Science')).toBeVisible();
    expect(await findButton('Level: 200 level')).toBeVisible();
  });

  it('clears the course when another level is selected', async () => {
    await renderSignedIn(PREFILLED_URL);

    await selectOption('Level: 200 level', '300 level');

    expect(screen.getByText('Search by code or title')).toBeVisible();
  });

  it('sends the code of an unlisted course to moderators', async () => {
    await renderSignedIn('/uploads/new');

    await pressControl("My course isn't listed");
    await enterText('Course code', 'GLY 305');
    await pressControl('Send to moderators');

    expect(screen.getByText(/Once they add GLY 305/)).toBeOnTheScreen();
  });

  it('sends a PDF after the camera permission is denied', async () => {
    const { services } = await renderSignedIn(PREFILLED_URL);
    services.pickers.capturePhoto = rejectWithCode('camera_permission_denied');
    await pressControl('Use the camera');
    await findButton('Open settings');

    await sendPdf();

    expect(screen.getByText('Sent for review')).toBeVisible();
  });

  it('leads to My uploads after a success', async () => {
    await renderSignedIn(PREFILLED_URL);
    await sendPdf();

    await pressControl('See my uploads');

    expect(screen).toHavePathname('/uploads');
  });

  it('starts empty after a success', async () => {
    await renderSignedIn('/uploads/new');
    await selectOption('Course', /CSC 201/);
    await selectOption('Session', '2025/2026');
    await sendPdf();

    await pressControl('Upload another');

    expect(screen.getByText('Search by code or title')).toBeVisible();
    expect(screen.getByText('Add the pages')).toBeVisible();
  });
});

describe('an interrupted upload', () => {
  it('keeps the file and details after a failure and a restart', async () => {
    const api = { uploadMaterial: rejectWithCode('network_error') };
    const dependencies = await renderSignedIn(PREFILLED_URL, api);
    await enterText('Title (optional)', 'Heaps');
    await sendPdf();

    await relaunchApp(dependencies, '/uploads');
    await pressControl(/CSC 201 · 2022\/2023/);

    expect(screen.getByText('exam.pdf')).toBeVisible();
    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Heaps');
  });

  it('keeps the file and details while the phone is offline', async () => {
    const dependencies = await renderSignedIn(PREFILLED_URL);
    await enterText('Title (optional)', 'Heaps');
    await pressControl('Choose a PDF');

    await setIsOnline(dependencies, false);
    await screen.findByText("You're offline");
    await setIsOnline(dependencies, true);

    expect(screen.getByText('exam.pdf')).toBeVisible();
    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Heaps');
  });

  it('reopens the form with the photo that was taken when Android killed the app', async () => {
    const dependencies = await renderSignedIn('/solutions/new?materialId=material-1');
    const { pickers } = dependencies.services;
    Object.assign(pickers, { getPendingPhotos: pickers.capturePhoto, capturePhoto: stallCall });
    await pressControl('Use the camera');

    await relaunchApp(dependencies, '/');

    expect(await findButton('Edit page 1')).toBeVisible();
    expect(screen).toHavePathnameWithParams('/solutions/new?materialId=material-1');
  });

  it('keeps a photo that is being converted when Android mounts the root again', async () => {
    const dependencies = await renderSignedIn(PREFILLED_URL);
    const { pickers } = dependencies.services;
    const convertedUri = await pickers.convertPhoto();
    const resolveConversion = deferResponse(jest.spyOn(pickers, 'convertPhoto'));
    await pressControl('Use the camera');

    screen.unmount();
    await renderApp(PREFILLED_URL, { dependencies });
    resolveConversion(convertedUri);
    await advanceTime();

    expect(await findButton('Edit page 1')).toBeVisible();
  });
});

describe('an upload in progress', () => {
  async function startUpload() {
    const { api } = await renderSignedIn('/uploads', {
      listMyUploads: async () => buildPage([buildUpload({ status: 'rejected' })]),
      uploadMaterial: stallUpload,
    });
    await pressControl('Correct and resend');
    await sendPdf();
    return api.uploadMaterial.mock.lastCall[0];
  }

  it('shows the bytes sent', async () => {
    const request = await startUpload();

    act(() => request.onProgress({ sentBytes: 1024, totalBytes: 4096 }));

    expect(screen.getByText('1 KB of 4 KB')).toBeVisible();
  });

  it('returns to the form without an error when cancelled', async () => {
    await startUpload();

    await pressControl('Cancel');

    expect(screen.getByText('exam.pdf')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('asks before Back stops it', async () => {
    const request = await startUpload();

    await pressControl('Back');

    expect(await findButton('Keep sending')).toBeOnTheScreen();
    expect(request.signal.aborted).toBe(false);
  });
});

describe('the solution form', () => {
  it.each(['materialId', 'requestId'])('sends its %s', async (paramName) => {
    const { api } = await renderSignedIn(`/solutions/new?${paramName}=parent-1`);

    await sendPdf();

    expect(api.uploadSolution.mock.lastCall[0].fields).toEqual({ [paramName]: 'parent-1' });
  });
});

describe('the answer key form', () => {
  it('sends the price as a number', async () => {
    const { api } = await renderApp(KEY_URL, { user: MODERATOR });

    await enterText('Price in naira', '1,500');
    await sendPdf();

    const { fields } = api.uploadAnswerKey.mock.lastCall[0];
    expect(fields).toEqual({ materialId: 'material-1', priceNaira: 1500 });
  });

  it('deletes the file when the moderator leaves', async () => {
    const { services } = await renderApp(KEY_URL, { user: MODERATOR });
    await pressControl('Choose a PDF');
    await screen.findByText('exam.pdf');

    await pressControl('Back');

    expect(services.files.listPaths().filter((path) => path.endsWith('.pdf'))).toEqual([]);
  });

  it('is unavailable to a student', async () => {
    await renderSignedIn(KEY_URL);

    expect(screen.getByRole('heading', { name: /moderators/i })).toBeVisible();
  });
});
