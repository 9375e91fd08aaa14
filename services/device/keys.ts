export interface KeyPress {
  /** As in the DOM: `a`, `Enter`, `F2`, `ArrowDown`. */
  key: string;
  /** Ctrl, Alt or Command is held. */
  modified: boolean;
  shift: boolean;
  /** The key is being held down. */
  repeat: boolean;
  /** A text field has the focus, and gets the key unless the listener takes it. */
  inField: boolean;
  /** When it was pressed, in milliseconds, however late the app gets to it. */
  at: number;
}

/**
 * Hears every key of a keyboard before the screen does; return true to take it. Returns how to stop.
 * React Native passes keys only to a focused text field, so on phones this hears nothing, and a
 * scanner types into the search field.
 */
export const listenForKeys: (listener: (press: KeyPress) => boolean | void) => () => void = () => () => {};

/** Whether to expect a real keyboard, so that focusing a field covers nothing and shortcuts are worth showing. */
export const hasKeyboard = (): boolean => false;
