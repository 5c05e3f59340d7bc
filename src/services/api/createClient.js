import { create, isAxiosError } from 'axios';

import Refusal from '#rules/Refusal';
import { readTokens, writeTokens } from '#services/api/tokens';

// Long enough for one page on a 2G connection.
const TIMEOUT_MS = 45_000;

function asRefusal(error) {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new Refusal('sync.unreachable');
  const { status } = error.response;
  return new Refusal(status === 401 ? 'sync.signInAgain' : 'sync.serverFailed', { status });
}

/** The one HTTP client. It adds the token, renews it once after a 401, and fails with a Refusal. */
export default function createClient(secrets, options) {
  const client = create({ timeout: TIMEOUT_MS, allowAbsoluteUrls: false, ...options });
  const needsToken = (request) => !request.url.startsWith('/auth/');

  async function renewToken() {
    const { refreshToken } = (await readTokens(secrets)) ?? {};
    if (!refreshToken) throw new Refusal('sync.signInAgain');
    const { data } = await client.post('/auth/refresh', { refreshToken });
    const isStillSignedIn = (await readTokens(secrets))?.refreshToken === refreshToken;
    if (!isStillSignedIn) throw new Refusal('sync.signInAgain');
    await writeTokens(secrets, { ...data, refreshToken });
  }

  client.interceptors.request.use(async (request) => {
    const tokens = needsToken(request) && (await readTokens(secrets));
    if (tokens) request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return request;
  });

  client.interceptors.response.use(undefined, async (error) => {
    const { config: request, response } = error;
    if (response?.status !== 401 || !needsToken(request) || request.isRetry) throw asRefusal(error);
    await renewToken();
    return client({ ...request, isRetry: true });
  });

  return client;
}
