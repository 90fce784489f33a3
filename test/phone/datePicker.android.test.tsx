import { act, render } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../phone/AndroidDatePicker';
import { datePickerProps } from './datePickerProps';
import { native } from './native';

const { open, dismiss } = native.RNCDatePicker;

function openDialog() {
  let settle;
  open.mockReturnValue(new Promise(resolve => (settle = resolve)));
  const props = datePickerProps();
  const view = render(<AndroidDatePicker {...props} />);
  return { props, view, answer: result => act(async () => settle(result())) };
}

test('opens once within its bounds, and gives the day to the latest handler', async () => {
  const { props, view, answer } = openDialog();
  const onPick = jest.fn();
  view.rerender(<AndroidDatePicker {...props} onPick={onPick} />);
  expect(open.mock.calls).toMatchObject([
    [
      {
        value: +new Date(2027, 2, 10, 12),
        minimumDate: +new Date(2027, 2, 10, 12),
        maximumDate: +new Date(2027, 2, 20, 12),
        dialogButtons: {
          positive: { label: '확인' },
          negative: { label: '취소' },
        },
      },
    ],
  ]);

  await answer(() => ({
    action: 'dateSetAction',
    timestamp: +new Date(2027, 2, 14, 12),
  }));
  expect(onPick.mock.calls).toEqual([['2027-03-14']]);
  expect(props.onCancel).not.toHaveBeenCalled();
});

test.each([
  ['a dismissal', () => ({ action: 'dismissedAction' })],
  ['a failure to open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
])('%s cancels', async (_name, result) => {
  const { props, answer } = openDialog();
  await answer(result);
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onPick).not.toHaveBeenCalled();
});

test('unmounting closes the dialog without a word', async () => {
  const { props, view, answer } = openDialog();
  view.unmount();
  await answer(() => ({ action: 'dismissedAction' }));
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(props.onCancel).not.toHaveBeenCalled();
});
