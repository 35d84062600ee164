import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    label: 'Date of birth',
    initialDate: '2000-01-01',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

it('confirms the local date that the Android dialog returns', () => {
  const { onConfirm } = renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(1995, 2, 14, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('1995-03-14');
});

it('reports a dismissed Android dialog', () => {
  const { onCancel } = renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

it('confirms the date on the iOS wheels at Done', () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(
    screen.getByLabelText('Date of birth'),
    'valueChange',
    {},
    new Date(1995, 2, 14, 0, 30),
  );
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('1995-03-14');
});
