import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './phone';

/** Opens the system picker of the input `label`, and confirms the date that `selectDate` returns for its props. */
export async function confirmPicker(label, selectDate) {
  const emitSelection = (props) => props.onValueChange({}, selectDate(props));
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(emitSelection);
    await pressButton(label);
    return;
  }
  await pressButton(label);
  await act(async () => emitSelection(screen.UNSAFE_getByType(DateTimePicker).props));
  await pressButton('Done');
}
