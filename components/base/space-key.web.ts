import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on the space bar; radios and switches expect it too. */
export const spaceKeyProps = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});
