export default function DateTimePicker() {
  return null;
}

export const DateTimePickerAndroid = { open: jest.fn() };
