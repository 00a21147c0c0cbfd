import { screen } from 'expo-router/testing-library';

import { buildPage, buildSolution, buildUser } from '../../../dev/fakes/fixtures';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { renderThread } from '../support/renderThread';

const user = buildUser();

async function openMaterialReport() {
  await renderApp('/materials/material-1', { user });
  await pressControl('Report');
}

describe('reporting', () => {
  it.each([
    ['request', 'request-1', /Ifeanyi Eze's request/, 'Report this request'],
    ['reply', 'reply-1', /Tunde Bakare's reply/, 'Report this reply'],
    ['solution', 'solution-1', /Halima Yusuf's solution/, 'Report this solution'],
    ['user', 'user-2', /Tunde Bakare's reply/, 'Report this student'],
  ])('reports a %s', async (targetType, targetId, menuName, actionName) => {
    const { api } = await renderThread({ request: { solutions: [buildSolution()] } });
    await pressControl(menuName);
    await pressControl(actionName);

    await enterText('Details', ' It asks for money. ');
    await pressControl('Send report');

    const reason = 'It asks for money.';
    expect(api.createReport).toHaveBeenCalledWith({ targetType, targetId, reason });
  });

  it('confirms the report of a material', async () => {
    await openMaterialReport();

    await pressControl('Shared without permission', 'radio');
    await pressControl('Send report');

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  it('requires details when no common reason applies', async () => {
    await openMaterialReport();

    await pressControl('Something else', 'radio');
    await pressControl('Send report');

    expect(screen.getByText('Choose a reason, or write your own.')).toBeOnTheScreen();
  });

  it('keeps the details of a report that is closed unsent', async () => {
    await openMaterialReport();
    await enterText('Details', 'Page 3 is upside down.');

    await pressControl('Close');
    await pressControl('Report');

    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Page 3 is upside down.');
  });
});

describe('blocking', () => {
  it("hides a blocked student's reply", async () => {
    const { api } = await renderThread();
    await pressControl(/Tunde Bakare's reply/);
    await pressControl('Block this student');
    api.listReplies.mockResolvedValue(buildPage([]));

    await pressControl('Block');

    expect(api.blockUser).toHaveBeenCalledWith('user-2');
    expect(await screen.findByText('Nobody has replied yet.')).toBeVisible();
  });

  it('unblocks a student', async () => {
    const blocks = ['Tunde Bakare', 'Seyi Ojo'].map((displayName, index) => ({
      userId: `blocked-${index}`,
      displayName,
      createdAt: '2027-01-05T09:00:00Z',
    }));
    const listBlocks = async () => buildPage(blocks);
    const { api } = await renderApp('/profile/blocked', { user, api: { listBlocks } });

    await pressControl('Unblock Tunde Bakare');

    expect(api.unblockUser).toHaveBeenCalledWith('blocked-0');
  });
});
