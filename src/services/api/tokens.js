const KEY = 'tokens';

export async function readTokens(secrets) {
  return JSON.parse((await secrets.read(KEY)) ?? 'null');
}

export function writeTokens(secrets, { accessToken, refreshToken }) {
  return secrets.write(KEY, JSON.stringify({ accessToken, refreshToken }));
}

export function forgetTokens(secrets) {
  return secrets.remove(KEY);
}
