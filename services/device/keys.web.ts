import type * as Phone from './keys';

export const listenForKeys: typeof Phone.listenForKeys = (listener) => {
  function onKeyDown(event: KeyboardEvent) {
    // Autofill sends events without a key, and an input method's keys belong to it.
    if (!event.key || event.isComposing) return;
    const taken = listener({
      key: event.key,
      modified: (event.ctrlKey || event.altKey || event.metaKey) && !event.getModifierState('AltGraph'),
      shift: event.shiftKey,
      repeat: event.repeat,
      inField: event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement,
      at: event.timeStamp,
    });
    if (!taken) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  // Capturing, since react-native-web's fields stop their keys from bubbling.
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
};

export const hasKeyboard: typeof Phone.hasKeyboard = () => matchMedia('(pointer: fine)').matches;
