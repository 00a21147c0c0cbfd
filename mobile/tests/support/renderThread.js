import { renderApp } from './renderApp';
import { buildReply, buildRequest } from '../../../dev/fakes/api/community';
import { buildPage, buildUser } from '../../../dev/fakes/fixtures';

export const THREAD_URL = '/requests/request-1';

/** Renders a thread for a signed-in student. `request` holds overrides of the request's fields. */
export function renderThread({ request, replies = [buildReply()], api } = {}) {
  return renderApp(THREAD_URL, {
    user: buildUser(),
    api: {
      getRequest: async () => buildRequest(request),
      listReplies: async () => buildPage(replies),
      ...api,
    },
  });
}
