import { buildUser } from '../../../dev/fakes/fixtures';
import { postReply, postRequest } from '../../src/operations/posts';
import { launchDependencies, rejectWithCode, relaunchDependencies } from '../support/dependencies';

describe.each([
  ['createRequest', (dependencies, body) => postRequest(dependencies, { body })],
  ['createReply', (dependencies, body) => postReply(dependencies, 'request-1', { body })],
])('the idempotency key of %s', (methodName, sendPost) => {
  function getLastKey({ api }) {
    return api[methodName].mock.lastCall.at(-1);
  }

  async function launchWithFailedPost(errorCode) {
    const dependencies = await launchDependencies({ user: buildUser() });
    dependencies.api[methodName].mockImplementationOnce(rejectWithCode(errorCode));
    await expect(sendPost(dependencies, 'Any paper')).rejects.toMatchObject({ code: errorCode });
    return { dependencies, firstKey: getLastKey(dependencies) };
  }

  it('is reused for the same content after a timeout and a restart', async () => {
    const { dependencies, firstKey } = await launchWithFailedPost('timeout');
    const relaunchedDependencies = await relaunchDependencies(dependencies);

    await sendPost(relaunchedDependencies, 'Any paper');

    expect(getLastKey(relaunchedDependencies)).toBe(firstKey);
  });

  it('changes with the content', async () => {
    const { dependencies, firstKey } = await launchWithFailedPost('timeout');

    await sendPost(dependencies, 'Any paper at all');

    expect(getLastKey(dependencies)).not.toBe(firstKey);
  });

  it('changes after the server rejects it', async () => {
    const { dependencies, firstKey } = await launchWithFailedPost('idempotency_key_reused');

    await sendPost(dependencies, 'Any paper');

    expect(getLastKey(dependencies)).not.toBe(firstKey);
  });

  it('changes after a success, so the same text can be posted again', async () => {
    const dependencies = await launchDependencies({ user: buildUser() });
    await sendPost(dependencies, 'Thank you');
    const firstKey = getLastKey(dependencies);

    await sendPost(dependencies, 'Thank you');

    expect(getLastKey(dependencies)).not.toBe(firstKey);
  });
});
