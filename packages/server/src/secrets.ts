import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashOf(given)),
    Buffer.from(hashOf(expected)),
  );
}
