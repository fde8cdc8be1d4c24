import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import { DateTimeInput } from '@/device/date-time-input';

// Android's dialog options and the iOS view's props have the same names.
const mockShowPicker = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockShowPicker({ ...props, platform: 'ios' }),
  DateTimePickerAndroid: { open: (options) => mockShowPicker({ ...options, platform: 'android' }) },
}));

function renderInput(props = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <DateTimeInput
        mode="date"
        label="Date"
        value={new Date(2027, 0, 16, 10)}
        displayText="Sat 16 Jan"
        locale="en-GB"
        colorScheme="light"
        onChange={jest.fn()}
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
  return screen.getByRole('button', { name: 'Date' });
}

function getPickerProps() {
  return mockShowPicker.mock.lastCall[0];
}

beforeEach(() => mockShowPicker.mockClear());

describe('DateTimeInput', () => {
  it.each(['light', 'dark'] as const)('shows displayText in the %s text colour', (colorScheme) => {
    renderInput({ colorScheme, displayText: '10:00' });

    expect(screen.getByText('10:00')).toHaveStyle({ color: COLORS[colorScheme].text });
  });

  it('exposes displayText as its accessibility value', () => {
    const field = renderInput({ displayText: '10:00' });

    expect(field).toHaveAccessibilityValue({ text: '10:00' });
  });

  it('shows no picker before a press', () => {
    renderInput();

    expect(mockShowPicker).not.toHaveBeenCalled();
  });

  it.each(['date', 'time'])("opens the platform's %s picker at the value", (mode) => {
    const value = new Date(2027, 2, 6, 9, 30);

    fireEvent.press(renderInput({ mode, value }));

    expect(getPickerProps()).toMatchObject({ platform: Platform.OS, mode, value });
  });

  it('reports the selected date', () => {
    const onChange = jest.fn();
    fireEvent.press(renderInput({ onChange }));

    getPickerProps().onValueChange({}, new Date(2027, 0, 23, 10));

    expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 23, 10)]]);
  });

  if (Platform.OS === 'ios') {
    it('closes the sheet on OK', () => {
      fireEvent.press(renderInput());

      fireEvent.press(screen.getByRole('button', { name: 'OK' }));

      expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
    });
  }
});
