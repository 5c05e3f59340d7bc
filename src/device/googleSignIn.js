import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { addEventListener } from 'expo-linking';
import { Platform } from 'react-native';

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const CLIENT_ID = Platform.select({
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});
const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const REDIRECT_URI = `${applicationId}:/oauthredirect`;
const LATE_REDIRECT_MS = 1000;

// Android can report that the browser was dismissed just before it delivers the redirect.
async function prompt(request) {
  let redirect = null;
  const subscription = addEventListener('url', ({ url }) => {
    if (url.startsWith(REDIRECT_URI)) redirect = url;
  });
  try {
    const result = await request.promptAsync(GOOGLE);
    if (result.type !== 'dismiss') return result;
    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_MS));
    return redirect ? request.parseReturnUrl(redirect) : result;
  } finally {
    subscription.remove();
  }
}

/** Google's ID token for the account that the shopkeeper picks, or null if he backs out. */
async function getIdToken() {
  const client = { clientId: CLIENT_ID, redirectUri: REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });
  const result = await prompt(request);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE,
  );
  return idToken;
}

const isConfigured = CLIENT_ID && SERVER_URL?.startsWith('https://');

export default isConfigured ? { serverUrl: SERVER_URL, getIdToken } : null;
