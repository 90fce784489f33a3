import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IosDatePicker } from '../../phone/IosDatePicker';
import { themes } from '../../theme';
import { datePickerProps } from './datePickerProps';

const calendar = () => screen.UNSAFE_getByType('RNDateTimePicker');
const press = name => fireEvent.press(screen.getByRole('button', { name }));
const tapDay = date =>
  fireEvent(calendar(), 'change', { nativeEvent: { timestamp: +date } });

function openSheet() {
  const props = datePickerProps();
  render(
    <SafeAreaInsetsContext value={{ bottom: 34 }}>
      <ThemeProvider theme={themes.dark}>
        <IosDatePicker {...props} />
      </ThemeProvider>
    </SafeAreaInsetsContext>,
  );
  return props;
}

test("opens within its bounds, in the app's language and theme", () => {
  const { onPick } = openSheet();
  expect(calendar().props).toMatchObject({
    date: +new Date(2027, 2, 10, 12),
    maximumDate: +new Date(2027, 2, 20, 12),
    locale: 'ko',
    themeVariant: 'dark',
  });
  press('확인');
  expect(onPick.mock.calls).toEqual([['2027-03-10']]);
});

test.each([
  ['확인', [['2027-03-14']], 0],
  ['취소', [], 1],
])('a tapped day waits for %s', (button, picks, cancels) => {
  const { onPick, onCancel } = openSheet();
  tapDay(new Date(2027, 2, 14, 0, 30));
  expect(onPick).not.toHaveBeenCalled();
  press(button);
  expect(onPick.mock.calls).toEqual(picks);
  expect(onCancel).toHaveBeenCalledTimes(cancels);
});
