import { createHash, randomBytes } from 'node:crypto';

/** Returns 192 random bits as 48 hexadecimal digits. */
export function generateToken(): string {
  return randomBytes(24).toString('hex');
}

/** Returns the SHA-256 of the JSON array of `values`, in hexadecimal. */
export function hashValues(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}
