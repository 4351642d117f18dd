import { createHash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '../../src/lib/share/shareCode';

export function generateShareCode(): string {
  return Array.from({ length: SHARE_CODE_LENGTH }, () =>
    SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length)),
  ).join('');
}

export function generateOwnerToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOwnerToken(ownerToken: string): string {
  return createHash('sha256').update(ownerToken).digest('hex');
}

export function isOwnerToken(ownerToken: string, ownerTokenHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashOwnerToken(ownerToken)), Buffer.from(ownerTokenHash));
}
