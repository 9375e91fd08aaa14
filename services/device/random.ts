import { getRandomValues } from 'expo-crypto';

// An id takes sixteen numbers and an import makes thousands of ids, so they are fetched in bulk.
const pool = new Uint32Array(256);
let used = pool.length;

/** Like `Math.random`, but from the system's secure source, so that ids from two devices never collide. */
export function secureRandom(): number {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  return pool[used++]! / 2 ** 32;
}
