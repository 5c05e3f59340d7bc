import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import createMemoryStore from '../../dev/backend/memoryStore';
import { TEST_LOGINS } from '../../dev/backend/testLogins';
import buildServer from '../../server/buildServer';
import createGoogleVerifier from '../../server/google';

const IN_AN_HOUR = Math.floor(Date.now() / 1000) + 3600;
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'our-app',
  sub: '1',
  email: 'a@example.test',
  exp: IN_AN_HOUR,
};

let googleKey, otherKey, server;

const serverTrusting = (keys) =>
  buildServer({
    store: createMemoryStore(),
    verifyIdToken: createGoogleVerifier(['our-app'], keys),
  });

beforeAll(async () => {
  [googleKey, otherKey] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
  server = await serverTrusting(
    createLocalJWKSet({ keys: [await exportJWK(googleKey.publicKey)] }),
  );
});

const tokenWith = (claims, { privateKey } = googleKey) =>
  new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
const signIn = (idToken, to = server) =>
  to.inject({ method: 'POST', url: '/auth/google', payload: { idToken } });

test.each(['https://accounts.google.com', 'accounts.google.com'])(
  'a token from %s signs in',
  async (iss) => {
    expect((await signIn(await tokenWith({ iss }))).statusCode).toBe(200);
  },
);

test.each([
  ['forged', () => tokenWith({}, otherKey)],
  ['expired', () => tokenWith({ exp: 1 })],
  ['for another app', () => tokenWith({ aud: 'their-app' })],
  ['from another issuer', () => tokenWith({ iss: 'https://example.test' })],
  ['unsigned', () => new UnsecuredJWT(CLAIMS).encode()],
  ['a test login', () => TEST_LOGINS[0]],
])('a token that is %s gets 401', async (trait, makeToken) => {
  expect((await signIn(await makeToken())).statusCode).toBe(401);
});

test('an account keeps its shop when its address changes', async () => {
  const before = (await signIn(await tokenWith({}))).json();
  const after = (await signIn(await tokenWith({ email: 'b@example.test' }))).json();

  expect(after.shop.id).toBe(before.shop.id);
});

test("when Google's keys cannot be fetched the answer is 503, not a refusal", async () => {
  const cutOff = await serverTrusting(() => Promise.reject(new TypeError('fetch failed')));
  expect((await signIn(await tokenWith({}), cutOff)).statusCode).toBe(503);
});
