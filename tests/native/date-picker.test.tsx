import { dateDialog } from './support/native-views';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateInput } from '@/components/base/date-input';
import { android } from './support/native-modules';

const onChange = jest.fn();
const input = (props) => <DateInput label="When" onChange={(value) => onChange(value)} {...props} />;

/** Picks a moment in the platform's own control, and gives what that control was told. */
async function pick(moment: Date) {
  const timestamp = moment.getTime();
  if (android) {
    dateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    await act(async () => fireEvent.press(screen.getByRole('button')));
    const { value, maximumDate } = dateDialog.open.mock.lastCall[0];
    return { shown: new Date(value), maximumDate };
  }
  const control = screen.getByLabelText('When');
  act(() => control.props.onChange({ nativeEvent: { timestamp } }));
  return { shown: new Date(control.props.date), maximumDate: control.props.maximumDate };
}

beforeEach(jest.clearAllMocks);

test('a day goes in and comes out as the digits on the calendar', async () => {
  render(input({ mode: 'date', value: '2027-01-04', latest: '2027-01-06' }));
  expect(await pick(new Date(2026, 11, 31, 23, 30))).toEqual({
    shown: new Date(2027, 0, 4),
    maximumDate: new Date(2027, 0, 7).getTime() - 1,
  });
  expect(onChange.mock.calls).toEqual([['2026-12-31']]);
});

test('so does a time of day', async () => {
  render(input({ mode: 'time', value: '08:05' }));
  const { shown } = await pick(new Date(2027, 0, 4, 17, 45));
  expect([shown.getHours(), shown.getMinutes()]).toEqual([8, 5]);
  expect(onChange.mock.calls).toEqual([['17:45']]);
});

if (android) {
  test('a redraw leaves the open dialog alone, and cancelling changes nothing', async () => {
    let close;
    dateDialog.open.mockReturnValue(new Promise((resolve) => (close = resolve)));
    render(input({ mode: 'date', value: '2027-01-04' }));
    await act(async () => fireEvent.press(screen.getByRole('button')));
    screen.rerender(input({ mode: 'date', value: '2027-01-04' }));
    await act(async () => close({ action: 'dismissedAction' }));
    expect(dateDialog.open).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
