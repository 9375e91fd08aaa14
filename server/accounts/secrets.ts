import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** In kibibytes and passes. */
export interface PasswordCost {
  memoryCost: number;
  timeCost: number;
}

const PASSWORD_COST: PasswordCost = { memoryCost: 19_456, timeCost: 2 };

// The library's default variant is argon2id. Keyboards differ in how they compose accented letters.
export const hashPassword = (password: string, cost = PASSWORD_COST): Promise<string> =>
  hash(password.normalize('NFKC'), cost);

export const isPassword = (password: string, passwordHash: string): Promise<boolean> =>
  verify(passwordHash, password.normalize('NFKC'));

/** Four URL-safe characters for every three bytes. */
export const randomId = (bytes: number): string => randomBytes(bytes).toString('base64url');

export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');

/** Crockford's base 32, which has no two characters that look alike. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Such as `7KQ2-M9XD-41TB`. */
export function randomCode(): string {
  const group = () =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}

export const codeDigest = (typed: string): string =>
  digest(
    typed
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
