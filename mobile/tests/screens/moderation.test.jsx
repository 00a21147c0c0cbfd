import { screen } from 'expo-router/testing-library';

import { buildReply, buildReport } from '../../../dev/fakes/api/community';
import {
  buildModerationItem,
  buildModerationPage,
  buildPendingUploadItem,
} from '../../../dev/fakes/api/moderation';
import { buildAnswerKey, buildMaterial, buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { rejectWithCode } from '../support/dependencies';
import {
  enterText,
  pressControl,
  renderApp,
  selectOption,
  setIsOnline,
} from '../support/renderApp';

const ALREADY_DECIDED_TEXT = 'Another moderator already decided this.';

function renderAsModerator(url, api) {
  return renderApp(url, { user: buildUser({ role: 'moderator' }), api });
}

function renderReview(item = buildPendingUploadItem(), api) {
  return renderAsModerator(`/moderation/${item.id}`, {
    getModerationItem: async () => item,
    ...api,
  });
}

function buildReportItem(targetType, fields) {
  const report = buildReport({ targetType });
  return buildModerationItem({ id: report.id, kind: 'report', report, ...fields });
}

describe('the queue', () => {
  it('shows its total on Profile', async () => {
    const listModerationItems = async () => buildModerationPage([], { material: 2, report: 1 });

    await renderAsModerator('/profile', { listModerationItems });

    expect(await screen.findByText('3 waiting for a decision')).toBeVisible();
  });

  it('filters by the kind of the selected tab', async () => {
    const listModerationItems = async () => buildModerationPage([], { answerKey: 2 });
    const { api } = await renderAsModerator('/moderation', { listModerationItems });

    await pressControl('Keys (2)', 'tab');

    expect(api.listModerationItems).toHaveBeenLastCalledWith({ kind: 'answer_key', cursor: null });
  });

  it.each([
    ['/moderation', 'listModerationItems'],
    ['/moderation/material-1', 'getModerationItem'],
    ['/moderation/material-1/edit', 'getModerationItem'],
    ['/moderation/suspensions', 'listSuspendedUsers'],
  ])('explains %s to a student without calling %s', async (url, methodName) => {
    const { api } = await renderApp(url, { user: buildUser() });

    expect(screen.getByText('For moderators only')).toBeVisible();
    expect(api[methodName]).not.toHaveBeenCalled();
  });
});

describe('reviewing a submission', () => {
  it('opens it beside an existing material', async () => {
    const existingMaterials = [buildMaterial({ id: 'material-2', title: 'First scan' })];
    await renderReview(buildPendingUploadItem({ existingMaterials }));

    await pressControl('Compare with First scan');

    expect(screen).toHaveSearchParams({
      top: 'material:material-2',
      bottom: 'material:material-1',
    });
  });

  it('continues to the next item after an approval', async () => {
    const nextItem = buildPendingUploadItem({ id: 'material-2' });
    await renderReview(undefined, {
      listModerationItems: async () => buildModerationPage([nextItem]),
    });
    await pressControl('Approve');
    await screen.findByRole('button', { name: 'Review next', busy: false });

    await pressControl('Review next');

    expect(screen).toHavePathname('/moderation/material-2');
  });

  it('rejects with a common reason and details', async () => {
    const { api } = await renderReview();
    await pressControl('Reject');

    await pressControl('Pages are missing', 'radio');
    await enterText('Details', 'Add page 2.');
    await pressControl('Reject upload');

    const expectedReason = 'Pages are missing. Add page 2.';
    expect(api.rejectSubmission).toHaveBeenCalledWith('material-1', expectedReason);
  });

  it('says when another moderator decided first', async () => {
    await renderReview(undefined, { approveSubmission: rejectWithCode('already_decided', 409) });

    await pressControl('Approve');

    expect(screen.getByText(ALREADY_DECIDED_TEXT)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('disables the decisions offline', async () => {
    const dependencies = await renderReview();

    await setIsOnline(dependencies, false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('sends only the corrected details', async () => {
    const { api } = await renderReview();
    await pressControl('Edit details');

    await selectOption(/^Type/, 'Test');
    await pressControl('Save');

    expect(api.updateSubmission).toHaveBeenCalledWith('material-1', { type: 'test' });
  });

  it("corrects a key's price", async () => {
    const answerKey = buildAnswerKey({ status: 'pending' });
    const { api } = await renderReview(
      buildModerationItem({
        id: 'key-1',
        kind: 'answer_key',
        answerKey,
        material: buildMaterial(),
      }),
    );
    await pressControl('Edit price');

    await enterText('Price in naira', '750');
    await pressControl('Save');

    expect(api.updateSubmission).toHaveBeenCalledWith('key-1', { priceNaira: 750 });
  });
});

describe('reviewing a report', () => {
  it('dismisses it', async () => {
    const { api } = await renderReview(buildReportItem('material', { material: buildMaterial() }));

    await pressControl('Dismiss');

    expect(api.dismissTicket).toHaveBeenCalledWith('report-1');
  });

  it.each([
    ['reply', { post: buildReply() }, 'Take down', 'Take down reply'],
    ['user', { user: buildUser({ id: 'user-2' }) }, 'Suspend', 'Suspend student'],
  ])('takes down a reported %s', async (targetType, fields, buttonName, confirmationName) => {
    const { api } = await renderReview(buildReportItem(targetType, fields));
    await pressControl(buttonName);

    await pressControl('Insults or harassment', 'radio');
    await pressControl(confirmationName);

    expect(api.takeDownItem).toHaveBeenCalledWith('report-1', 'Insults or harassment');
  });
});

describe('reviewing a course suggestion', () => {
  it('adds the course with the chosen department and level', async () => {
    const courseSuggestion = { state: 'open', courseCode: 'CSC 299', title: 'Robotics' };
    const { api } = await renderReview(
      buildModerationItem({ id: 'suggestion-1', kind: 'course_suggestion', courseSuggestion }),
    );

    await selectOption('Department', 'Computer Science');
    await selectOption('Level', '200 level');
    await pressControl('Add course');

    expect(api.addSuggestedCourse).toHaveBeenCalledWith('suggestion-1', {
      code: 'CSC 299',
      title: 'Robotics',
      departmentId: 'department-1',
      level: 200,
      semester: null,
      isGeneral: false,
    });
  });
});

describe('suspended students', () => {
  it('reinstates a student', async () => {
    const student = { id: 'user-2', displayName: 'Seyi Ojo', suspendedAt: '2027-01-05T09:00:00Z' };
    const { api } = await renderAsModerator('/moderation/suspensions', {
      listSuspendedUsers: async () => buildPage([student]),
    });

    await pressControl('Reinstate Seyi Ojo');

    expect(api.reinstateUser).toHaveBeenCalledWith('user-2');
  });
});

describe('a published material', () => {
  const getMaterial = async () => buildMaterial({ answerKey: buildAnswerKey() });

  async function submitTakedown(rowName, confirmationName) {
    await pressControl(rowName);
    await enterText('Details', 'The lecturer asked.');
    await pressControl(confirmationName);
  }

  it('leads to the answer key form', async () => {
    await renderAsModerator('/materials/material-1');

    await pressControl('Attach an official key');

    expect(screen).toHavePathnameWithParams('/answer-keys/new?materialId=material-1');
  });

  it.each([
    ['material-1', 'Take down this material', 'Take down material'],
    ['key-1', 'Take down the key', 'Take down key'],
  ])('takes down %s', async (expectedId, rowName, confirmationName) => {
    const { api } = await renderAsModerator('/materials/material-1', { getMaterial });

    await submitTakedown(rowName, confirmationName);

    expect(api.takeDownItem).toHaveBeenCalledWith(expectedId, 'The lecturer asked.');
  });

  it('says when another moderator took it down first', async () => {
    const takeDownItem = rejectWithCode('already_decided', 409);
    await renderAsModerator('/materials/material-1', { takeDownItem });

    await submitTakedown('Take down this material', 'Take down material');

    expect(screen.getByText(ALREADY_DECIDED_TEXT)).toBeVisible();
  });
});
