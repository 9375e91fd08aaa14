import './support/native-views';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, StyleSheet, TextInput } from 'react-native';
import { fill, press, renderApp } from '../support/render-app';
import { android } from './support/native-modules';

const heading = (name) => screen.findByRole('heading', { name });
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const pageFrame = () => screen.UNSAFE_root.findAll((node) => node.props.role === 'main').at(-1);

async function openProductForm() {
  await renderApp();
  await press('Records');
  await press(/^Products/);
  const [add] = await screen.findAllByRole('button', { name: 'Add product' });
  await act(async () => fireEvent.press(add));
  await screen.findByLabelText('Selling price');
}

// renderApp's phone has a status bar of 24 and a home bar of 16.
test('pages keep clear of the status bar, and the tab bar or the page of the home bar', async () => {
  await openProductForm();
  expect(styleOf(pageFrame()).paddingTop).toBeGreaterThan(24);
  expect(styleOf(pageFrame()).paddingBottom).toBe(16);
  expect(styleOf(screen.getByLabelText('Main menu', { includeHiddenElements: true })).paddingBottom).toBe(16);
});

test('the keyboard lifts the form and its Save button, and an amount gets the decimal keypad', async () => {
  await openProductForm();
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  await act(async () =>
    frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 740 } } }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(android ? 'keyboardDidShow' : 'keyboardWillShow', {
      endCoordinates: { screenY: 440, height: 300 },
    }),
  );
  expect(styleOf(frame).paddingBottom).toBe(300);
  expect(within(frame).getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Selling price').props.inputMode).toBe('decimal');
});

test('with a keyboard scanner, the till holds the focus without the keyboard until its box is tapped', async () => {
  await renderApp();
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  const box = () => screen.findByLabelText('Search or scan a product');
  await press('Sell');
  await box();
  expect(focus).not.toHaveBeenCalled();

  await press('More');
  await press(/^Settings/);
  await press(/^Keyboard scanner/, 'switch');
  await press('Back');
  await press('Sell');
  expect((await box()).props.showSoftInputOnFocus).toBe(false);
  expect(focus).toHaveBeenCalledTimes(1);

  fireEvent.press(await box());
  expect((await box()).props).toMatchObject({ autoFocus: true });
  expect((await box()).props.showSoftInputOnFocus).toBeUndefined();
});

if (android) {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back asks before it drops what was typed, and leaves the app only from Home', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await openProductForm();
    await fill('Name', 'Soap');
    await pressBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soap');

    await pressBack();
    await press('Discard');
    for (const title of ['Products', 'Records', 'Home']) {
      await heading(title);
      expect(exit).not.toHaveBeenCalled();
      await pressBack();
    }
    expect(exit).toHaveBeenCalledTimes(1);
  });
}
