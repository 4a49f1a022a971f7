import NativePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { dateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function renderPicker() {
  const props = {
    label: 'Date',
    language: 'de',
    theme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
  } as const;
  render(<dateTimePicker.Component {...props} mode="date" value="2027-01-14" />);
  return { ...props, nativeProps: screen.UNSAFE_getByType(NativePicker).props };
}

it("reports the picked day whatever the phone's time zone", () => {
  const { onChange, nativeProps } = renderPicker();

  nativeProps.onValueChange({}, new Date('2027-07-12T00:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-07-12');
});

it('closes with its dialog', () => {
  const { onClose, nativeProps } = renderPicker();

  nativeProps.onValueChange({}, new Date('2027-07-12T00:00:00Z'));

  expect(onClose).toHaveBeenCalled();
});
