import { screen } from 'expo-router/testing-library';

import { buildCourse, buildMaterial, buildPage, buildUser } from '../../../dev/fakes/fixtures';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { rejectWithCode, stallCall } from '../support/dependencies';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  selectOption,
} from '../support/renderApp';
import { renderWithDownload } from '../support/renderWithDownload';

const OFFLINE_BANNER = /Searching your downloads only/;

async function submitSearch(text) {
  await enterText('Search materials', text);
  await advanceTime(300);
  await advanceTime();
}

describe('Search', () => {
  it('sends one request for a word that is typed quickly', async () => {
    const { api } = await renderApp('/search');
    api.listMaterials.mockClear();

    await enterText('Search materials', 'he');
    await submitSearch('heaps');

    expect(api.listMaterials.mock.calls.map(([params]) => params.q)).toEqual(['heaps']);
  });

  it('shows matching downloads before the server answers', async () => {
    await renderWithDownload('/search', { api: { listMaterials: stallCall } });

    await enterText('Search materials', 'heaps');

    expect(screen.getByText('CSC 201 · Trees and heaps')).toBeVisible();
  });

  it('searches only downloads in airplane mode', async () => {
    const services = { network: createFakeNetwork({ isOnline: false }) };
    const { api } = await renderWithDownload('/search', { services });

    await submitSearch('csc201');

    expect(screen.getByText('CSC 201 · Trees and heaps')).toBeVisible();
    expect(api.listMaterials).not.toHaveBeenCalled();
  });

  it('shows the offline banner after a timeout on a connected phone', async () => {
    await renderApp('/search', { api: { listMaterials: rejectWithCode('timeout') } });

    expect(screen.getByRole('alert', { name: OFFLINE_BANNER })).toBeVisible();
  });

  it('loads the results on a retry', async () => {
    const { api } = await renderApp('/search', {
      api: { listMaterials: rejectWithCode('timeout') },
    });
    api.listMaterials.mockResolvedValue(buildPage([buildMaterial()]));

    await pressControl('Try again');

    expect(screen.getByText('CSC 201 · Data Structures')).toBeVisible();
  });

  it('shows no count above the empty state', async () => {
    await renderApp('/search', { api: { listMaterials: async () => buildPage([]) } });

    expect(await screen.findByText('Nothing found')).toBeVisible();
    expect(screen.queryByText('0 materials')).toBeNull();
  });

  it('prefills a request from the course filter of an empty search', async () => {
    const api = { listMaterials: async () => buildPage([]) };
    await renderApp('/search', { api, user: buildUser() });
    await selectOption('Course', /CSC 201/);

    await pressControl('Ask for it');

    expect(screen).toHaveSearchParams({ courseCode: 'CSC 201' });
  });

  it('offers a retry in the faculty filter when the faculties did not load', async () => {
    await renderApp('/search', { api: { listFaculties: rejectWithCode('timeout') } });

    await pressControl('Faculty');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('opens the course that the query names', async () => {
    const page = buildPage([buildMaterial()], { matchedCourse: buildCourse() });
    await renderApp('/search', { api: { listMaterials: async () => page } });

    await pressControl(/Everything for CSC 201/);

    expect(screen).toHavePathname('/courses/course-1');
  });

  it('opens a match inside a material at its page', async () => {
    const textMatch = { page: 3, snippet: 'a binary tree', highlights: [{ start: 2, end: 8 }] };
    const page = buildPage([buildMaterial({ textMatch })]);
    await renderApp('/search', { api: { listMaterials: async () => page } });

    await pressControl(/Data Structures/);

    expect(screen).toHavePathnameWithParams('/reader/material/material-1?page=3');
  });
});
