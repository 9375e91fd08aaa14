import { listenForKeys, type KeyPress } from './keys';

/** Scanners leave 5 to 50 ms between keys, Bluetooth ones a little more. People leave longer. */
const MAX_GAP_MS = 100;
const MIN_LENGTH = 3;

// Shared by all listeners, so that a code stays whole when the screen changes in the middle of it.
let burst = '';
let lastAt = -Infinity;
const listeners: ((code: string) => void)[] = [];
let stopHearing = () => {};

function hear({ key, modified, repeat, inField, at }: KeyPress): boolean {
  if (modified || repeat) return false;
  if (at - lastAt > MAX_GAP_MS) burst = '';
  lastAt = at;
  if (key.length === 1) {
    burst += key;
    // A space inside a code must not press the focused button.
    return !inField && key === ' ' && burst.length > 1;
  }
  if (key !== 'Enter' && key !== 'Tab') return false;
  const code = burst;
  burst = '';
  if (inField || code.length < MIN_LENGTH) return false;
  listeners.at(-1)?.(code);
  return true;
}

/**
 * Hears a scanner that acts as a keyboard: a burst of characters that ends in Enter or Tab. It leaves a
 * focused text field alone, which gets the code as if typed. The newest listener gets the code. Returns how to stop.
 */
export function listenForScans(onScan: (code: string) => void): () => void {
  if (listeners.push(onScan) === 1) stopHearing = listenForKeys(hear);
  return () => {
    listeners.splice(listeners.lastIndexOf(onScan), 1);
    if (listeners.length === 0) stopHearing();
  };
}
