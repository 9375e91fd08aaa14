import { listenForKeys } from './keys';

/** Scanners leave 5 to 50 ms between keys, Bluetooth ones a little more. People leave longer. */
const MAX_GAP_MS = 100;
const MIN_LENGTH = 3;

/**
 * Hears a scanner that acts as a keyboard: a burst of characters that ends in Enter or Tab. It leaves a
 * focused text field alone, which gets the code as if typed. Returns how to stop.
 */
export function listenForScans(onScan: (code: string) => void): () => void {
  let burst = '';
  let lastAt = -Infinity;
  return listenForKeys(({ key, modified, repeat, inField, at }) => {
    if (at - lastAt > MAX_GAP_MS || inField) burst = '';
    if (inField || modified || repeat) return false;
    lastAt = at;
    if (key.length === 1) {
      burst += key;
      // A space inside a code must not press the focused button.
      return key === ' ' && burst.length > 1;
    }
    if (key !== 'Enter' && key !== 'Tab') return false;
    const code = burst;
    burst = '';
    if (code.length < MIN_LENGTH) return false;
    onScan(code);
    return true;
  });
}
