import { createHash, randomBytes } from 'node:crypto';

export function newToken() {
  return randomBytes(32).toString('base64url');
}

export function sha256(content) {
  return createHash('sha256').update(content).digest('hex');
}
