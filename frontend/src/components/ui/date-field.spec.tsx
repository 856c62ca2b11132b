import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithApp } from '../../testing/render-with-app';
import { DateField } from './date-field';

it("opens the system's calendar on the day, and answers with the day picked there", async () => {
  const onChange = jest.fn();
  await renderWithApp(
    <DateField label="Moving from" value="2027-08-20" onChange={onChange} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Moving from' }));

  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? jest.mocked(DateTimePicker).mock.lastCall?.[0]
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  expect(picker?.value).toEqual(new Date(2027, 7, 20, 12));
  await act(() =>
    picker?.onValueChange?.({} as never, new Date(2027, 8, 1, 0, 5)),
  );
  if (isIos)
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-09-01']]);
});
