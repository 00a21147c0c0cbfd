import { readdirSync } from 'node:fs';
import path from 'node:path';

import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { launchWithLibrary } from './support/library';
import { advanceTime, renderApp } from './support/renderApp';
import { buildUser } from '../../dev/fakes/fixtures';

const NOT_FOUND_TITLE = 'Page not found';
const CRASH_TITLE = 'Something went wrong';

const ROUTES = readdirSync(path.join(__dirname, '../app'), { recursive: true })
  .filter((filePath) => filePath.endsWith('.jsx') && !/(_layout|\+not-found)/.test(filePath))
  .map((filePath) => filePath.replace(/(\/index)?\.jsx$/, ''))
  .sort();

/** A route with a dynamic segment needs an entry. Any other route defaults to its own path. */
const HREFS_BY_ROUTE = {
  '(tabs)/library': ['downloads', 'collections', 'notes', 'bookmarks'].map(
    (tab) => `/library?tab=${tab}`,
  ),
  'answer-keys/new': ['/answer-keys/new?materialId=material-1'],
  'collections/[id]': ['/collections/collection-1'],
  'courses/[id]': ['/courses/course-1'],
  'legal/[slug]': ['/legal/privacy'],
  'materials/[id]': ['/materials/material-1'],
  'moderation/[id]': ['/moderation/material-1'],
  'moderation/[id]/edit': ['/moderation/material-1/edit'],
  'notes/[id]': ['/notes/note-1'],
  paywall: ['/paywall?option=subscription', '/paywall?option=key&answerKeyId=key-1'],
  'reader/[kind]/[id]': ['material', 'solution', 'key'].map((kind) => `/reader/${kind}/${kind}-1`),
  'requests/[id]': ['/requests/request-1'],
  'solutions/new': ['/solutions/new?materialId=material-1'],
  'split-reader': ['/split-reader?top=material:material-1&bottom=key:key-1'],
};

const ROUTE_CASES = ROUTES.flatMap((route) =>
  (HREFS_BY_ROUTE[route] ?? [`/${route}`]).map((href) => ({ route, href })),
);

function isTextElement({ type }) {
  return type === 'Text' || type === 'TextInput';
}

/** Lists the strings under `element`, without those inside an element that `isSkipped` matches. */
function listStrings(element, isSkipped) {
  if (typeof element === 'string') {
    return [element];
  }
  return isSkipped(element)
    ? []
    : element.children.flatMap((child) => listStrings(child, isSkipped));
}

function describeControl(element) {
  const { props } = element;
  const text = listStrings(element, (child) => child.props['aria-hidden']).join('');
  return {
    role: props.role ?? props.accessibilityRole,
    name: props['aria-label'] ?? props.accessibilityLabel ?? text,
  };
}

/** React Native gives the host view of every pressable an `onClick` handler. */
function listControls() {
  return screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onClick)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(describeControl);
}

afterEach(() => jest.restoreAllMocks());

it('has an href for every route with a dynamic segment', () => {
  expect(ROUTES.filter((route) => route.includes('[') && !HREFS_BY_ROUTE[route])).toEqual([]);
});

describe.each([
  { viewer: 'guest', user: undefined, routeCases: ROUTE_CASES },
  {
    viewer: 'moderator',
    user: buildUser({ role: 'moderator' }),
    // Sign-in closes itself for a signed-in user.
    routeCases: ROUTE_CASES.map(({ route, href }) => ({
      route: route === 'sign-in' ? '(tabs)' : route,
      href,
    })),
  },
])('a cold start as a $viewer', ({ user, routeCases }) => {
  it.each(routeCases)('renders a valid screen at $href', async ({ route, href }) => {
    const logError = jest.spyOn(console, 'error');

    await renderApp(href, { dependencies: await launchWithLibrary({ user }) });
    await advanceTime(1000);

    expect(logError).not.toHaveBeenCalled();
    expect(screen).toHaveSegments(route.split('/'));
    expect(screen.queryByText(CRASH_TITLE)).toBeNull();
    expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
    expect(listStrings(screen.UNSAFE_root, isTextElement)).toEqual([]);
    expect(listControls()).not.toEqual([]);
    expect(listControls().filter(({ role, name }) => !role || !name)).toEqual([]);
  });
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/no-such-route');

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeVisible();
});
